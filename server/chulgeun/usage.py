"""Writes and reads the daily counts of usage events."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta, timezone

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from chulgeun.models.usage import UsageCount

KOREA_STANDARD_TIME = timezone(timedelta(hours=9))


def get_current_day() -> date:
    return datetime.now(KOREA_STANDARD_TIME).date()


def increment_usage_count(engine: Engine, event_name: str, property_value: str) -> None:
    """Count one event on the server's current day. A client's clock could add unlimited rows."""
    statement = (
        insert(UsageCount)
        .values(
            day=get_current_day(),
            event_name=event_name,
            property_value=property_value,
            event_count=1,
        )
        .on_conflict_do_update(
            index_elements=["day", "event_name", "property_value"],
            set_={"event_count": UsageCount.event_count + 1},
        )
    )
    with engine.begin() as connection:
        connection.execute(statement)


def load_usage_counts(engine: Engine, day_count: int) -> Sequence[UsageCount]:
    """Return the counts of the last `day_count` days, oldest first."""
    statement = (
        select(UsageCount)
        .where(UsageCount.day > get_current_day() - timedelta(days=day_count))
        .order_by(col(UsageCount.day), UsageCount.event_name, UsageCount.property_value)
    )
    with Session(engine) as session:
        return session.exec(statement).all()

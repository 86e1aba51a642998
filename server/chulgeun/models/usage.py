from datetime import date

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class UsageCount(SQLModel, table=True):
    """The number of events per day, name and property. No column identifies a client."""

    __tablename__ = "usage_count"

    day: date = Field(primary_key=True)
    event_name: str = Field(primary_key=True)
    # A screen name, a district code, or "" for an event without a property.
    property_value: str = Field(primary_key=True)
    event_count: int = Field(sa_type=BigInteger)

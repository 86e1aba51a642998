from fastapi import APIRouter, HTTPException
from sqlalchemy import Engine
from sqlmodel import Session, select

from chulgeun.api.dependencies import EngineDependency
from chulgeun.models.reference import Region
from chulgeun.schemas.events import (
    CompareSavedEvent,
    ScreenViewEvent,
    UsageEvent,
    WorkplaceSetEvent,
)
from chulgeun.usage import increment_usage_count

MAX_BODY_SIZE_BYTES = 2048

router = APIRouter()


@router.post(
    "/events",
    status_code=204,
    responses={413: {"description": f"The body exceeds {MAX_BODY_SIZE_BYTES} bytes."}},
)
def record_event(event: UsageEvent, engine: EngineDependency) -> None:
    """Add one to today's count of an allowlisted event."""
    property_value: str
    match event:
        case ScreenViewEvent():
            property_value = event.props.screen
        case WorkplaceSetEvent():
            property_value = event.props.sigungu_code
            check_published_district(engine, property_value)
        case CompareSavedEvent():
            property_value = ""
    increment_usage_count(engine, event.name, property_value)


def check_published_district(engine: Engine, sigungu_code: str) -> None:
    """Reject any other code, so that clients cannot add unlimited rows."""
    with Session(engine) as session:
        level = session.exec(select(Region.level).where(Region.code == sigungu_code)).first()
    if level != "sigungu":
        raise HTTPException(422, "props.sigunguCode is not the code of a published district.")

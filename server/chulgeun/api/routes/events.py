from fastapi import APIRouter

from chulgeun.schemas.events import UsageEvent

MAX_BODY_SIZE_BYTES = 2048

router = APIRouter()


@router.post(
    "/events",
    status_code=204,
    responses={413: {"description": f"The body exceeds {MAX_BODY_SIZE_BYTES} bytes."}},
)
def record_event(event: UsageEvent) -> None:
    """Add one to today's count of an allowlisted event."""

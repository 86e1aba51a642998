from fastapi import APIRouter, Response
from sqlmodel import Session, select

from chulgeun.api.dependencies import EngineDependency
from chulgeun.api.errors import NoPublishedDataError
from chulgeun.models.publication import DatasetMeta
from chulgeun.schemas.common import HealthResponse

router = APIRouter()


@router.get("/health")
def get_health(engine: EngineDependency, response: Response) -> HealthResponse:
    """Check that the database is reachable and has published data."""
    with Session(engine) as session:
        if session.exec(select(DatasetMeta.dataset).limit(1)).first() is None:
            raise NoPublishedDataError
    response.headers["Cache-Control"] = "no-store"
    return HealthResponse(status="ok")

from collections.abc import Sequence

from fastapi import APIRouter, Response
from sqlmodel import Session, select

from chulgeun.api.dependencies import EngineDependency
from chulgeun.api.errors import NoPublishedDataError
from chulgeun.models.publication import DatasetMeta
from chulgeun.schemas import datasets as schemas

router = APIRouter()


@router.get("/meta", response_model=list[schemas.DatasetMeta])
def get_meta(engine: EngineDependency, response: Response) -> Sequence[DatasetMeta]:
    """List the published datasets with their versions and sources."""
    with Session(engine) as session:
        datasets = session.exec(select(DatasetMeta).order_by(DatasetMeta.dataset)).all()
    if not datasets:
        raise NoPublishedDataError
    response.headers["Cache-Control"] = "no-cache"
    return datasets

"""One route per dataset. `response_model` documents the body, which the importer has prebuilt."""

from typing import Annotated, Any

from fastapi import APIRouter, Path, Response

from chulgeun.api.partitions import PartitionResponderDependency
from chulgeun.schemas.common import ErrorResponse
from chulgeun.schemas.datasets import (
    BoundariesResponse,
    ComplexDetailsResponse,
    ComplexPointsResponse,
    ComplexSummariesResponse,
    RegionsResponse,
    ResidenceStatsResponse,
    SubwayStationsResponse,
    WorkplaceDensityResponse,
)

StatRegionCode = Annotated[str, Path(alias="statRegionCode")]
DongCode = Annotated[str, Path(alias="dongCode")]

NOT_MODIFIED: dict[int | str, dict[str, Any]] = {
    304: {"description": "The ETag matches `If-None-Match`."}
}
NOT_FOUND: dict[int | str, dict[str, Any]] = {
    404: {"model": ErrorResponse, "description": "The region code is unknown."}
}

router = APIRouter(prefix="/datasets", responses=NOT_MODIFIED)


@router.get("/regions", response_model=RegionsResponse)
def get_regions(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("regions")


@router.get("/sigungu-boundaries", response_model=BoundariesResponse)
def get_sigungu_boundaries(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("sigungu-boundaries")


@router.get("/dong-boundaries", response_model=BoundariesResponse)
def get_dong_boundaries(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("dong-boundaries")


@router.get("/workplace-density", response_model=WorkplaceDensityResponse)
def get_workplace_density(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("workplace-density")


@router.get("/subway-stations", response_model=SubwayStationsResponse)
def get_subway_stations(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("subway-stations")


@router.get("/complex-points", response_model=ComplexPointsResponse)
def get_complex_points(responder: PartitionResponderDependency) -> Response:
    return responder.build_response("complex-points")


@router.get(
    "/residence-stats/{statRegionCode}", response_model=ResidenceStatsResponse, responses=NOT_FOUND
)
def get_residence_stats(
    stat_region_code: StatRegionCode, responder: PartitionResponderDependency
) -> Response:
    return responder.build_response("residence-stats", stat_region_code)


@router.get(
    "/purchase-complexes/{statRegionCode}",
    response_model=ComplexSummariesResponse,
    responses=NOT_FOUND,
)
def get_purchase_complexes(
    stat_region_code: StatRegionCode, responder: PartitionResponderDependency
) -> Response:
    return responder.build_response("purchase-complexes", stat_region_code)


@router.get(
    "/jeonse-complexes/{statRegionCode}",
    response_model=ComplexSummariesResponse,
    responses=NOT_FOUND,
)
def get_jeonse_complexes(
    stat_region_code: StatRegionCode, responder: PartitionResponderDependency
) -> Response:
    return responder.build_response("jeonse-complexes", stat_region_code)


@router.get(
    "/complex-details/{dongCode}", response_model=ComplexDetailsResponse, responses=NOT_FOUND
)
def get_complex_details(dong_code: DongCode, responder: PartitionResponderDependency) -> Response:
    return responder.build_response("complex-details", dong_code)

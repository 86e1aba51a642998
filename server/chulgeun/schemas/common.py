"""The base model and the field types that several schemas use.

The app generates its row validators from these schemas, so a constraint that is added here is
checked on the phone for every row.
"""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

RegionCode = Annotated[str, Field(pattern=r"^[0-9]{10}$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class ResponseModel(BaseModel):
    """Has snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ResponseModel):
    detail: str


class HealthResponse(ResponseModel):
    status: Literal["ok"]

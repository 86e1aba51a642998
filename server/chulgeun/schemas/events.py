"""The allowlist of usage events: request bodies of `POST /events`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from chulgeun.schemas.common import RegionCode

ScreenName = Literal[
    "Disclaimer",
    "WorkplaceSetup",
    "Home",
    "Map",
    "Compare",
    "More",
    "NeighbourhoodDetail",
    "ComplexDetail",
    "NeighbourhoodSearch",
    "Favourites",
    "SavedComparisons",
    "DataSources",
    "Notices",
]


class RequestModel(BaseModel):
    """Accepts only the declared keys, in camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ScreenViewProps(RequestModel):
    screen: ScreenName


class WorkplaceSetProps(RequestModel):
    sigungu_code: RegionCode


class CompareSavedProps(RequestModel):
    """This event has no properties."""


class BaseEvent(RequestModel):
    ts: AwareDatetime = Field(description="Validated and discarded.")
    install_id: UUID = Field(description="Validated and discarded.")


class ScreenViewEvent(BaseEvent):
    name: Literal["screen_view"]
    props: ScreenViewProps


class WorkplaceSetEvent(BaseEvent):
    name: Literal["workplace_set"]
    props: WorkplaceSetProps


class CompareSavedEvent(BaseEvent):
    name: Literal["compare_saved"]
    props: CompareSavedProps


UsageEvent = Annotated[
    ScreenViewEvent | WorkplaceSetEvent | CompareSavedEvent, Field(discriminator="name")
]

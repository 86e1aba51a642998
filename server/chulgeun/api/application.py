"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from chulgeun.api.errors import add_error_handlers
from chulgeun.api.routes import datasets, events, health, meta
from chulgeun.core.database import create_database_engine
from chulgeun.core.settings import Settings, load_settings
from chulgeun.schemas.common import ErrorResponse


@asynccontextmanager
async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the API. Without `settings`, it reads them from the environment."""
    settings = settings or load_settings()
    app = FastAPI(
        title="출근동네 API",
        version=version("chulgeun"),
        lifespan=dispose_engine_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
        responses={
            422: {"model": ErrorResponse, "description": "The request is invalid."},
            503: {
                "model": ErrorResponse,
                "description": "The database is unreachable, not migrated or empty.",
            },
        },
        # Both documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # Traces and logs would record request paths, which reveal a user's workplace.
        telemetry={"tracing": False, "logs": False},
    )
    # No route needs a multi-statement transaction, and autocommit saves two round trips.
    app.state.engine = create_database_engine(settings.database_url, autocommit=True)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=events.MAX_BODY_SIZE_BYTES)
    add_error_handlers(app)
    for router in (meta.router, datasets.router, events.router, health.router):
        app.include_router(router)
    return app

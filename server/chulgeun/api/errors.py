"""Converts exceptions to JSON responses that no cache stores and that repeat no request data."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

logger = logging.getLogger(__name__)


class NoPublishedDataError(HTTPException):
    def __init__(self) -> None:
        super().__init__(503, "No data is published. Run `chulgeun import-sources`.")


def build_error_response(
    status_code: int, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(
        {"detail": detail}, status_code, headers={**(headers or {}), "Cache-Control": "no-store"}
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default response includes the input, and with it the install id.
        violations = [
            f"{'.'.join(map(str, violation['loc']))}: {violation['type']}"
            for violation in error.errors()
        ]
        return build_error_response(422, "; ".join(violations))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable_database(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(503, "The database is unavailable.")

    @app.exception_handler(ProgrammingError)
    async def handle_outdated_schema(request: Request, error: ProgrammingError) -> JSONResponse:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise error
        return build_error_response(503, "The database is not migrated. Run `chulgeun migrate`.")

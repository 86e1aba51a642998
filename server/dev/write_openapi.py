"""Writes server/openapi.json, from which the app's API types and row validators are generated."""

import json
from pathlib import Path

from chulgeun.api.application import create_app
from chulgeun.core.settings import Settings
from dev.database import DEFAULT_DATABASE_URL

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def write_openapi() -> None:
    # Creating the application does not connect to the database.
    schema = create_app(Settings(database_url=DEFAULT_DATABASE_URL)).openapi()
    content = json.dumps(schema, ensure_ascii=False, indent=2) + "\n"
    OPENAPI_PATH.write_text(content, encoding="utf-8", newline="\n")


if __name__ == "__main__":
    write_openapi()

"""Runs the Alembic migrations, which are packaged so that an installed wheel can apply them."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError
from sqlalchemy import Engine

from chulgeun.core.errors import ChulgeunError


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "chulgeun:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    """Upgrade the schema to the latest revision, in one transaction."""
    config = create_alembic_config()
    config.attributes["engine"] = engine
    try:
        command.upgrade(config, "head")
    except CommandError as error:
        raise ChulgeunError(f"Cannot migrate the database: {error}") from error


def check_schema_revision(engine: Engine) -> None:
    """Raise ChulgeunError unless the schema is at the latest revision."""
    expected_revision = ScriptDirectory.from_config(create_alembic_config()).get_current_head()
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        raise ChulgeunError(
            f"The database schema is at revision {revision or 'none'}, "
            f"expected {expected_revision}. Run `chulgeun migrate`."
        )

"""Settings, read from environment variables."""

from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from chulgeun.core.errors import ChulgeunError

DATABASE_URL_FORMAT = "postgresql://USER:PASSWORD@HOST:5432/DATABASE"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise ChulgeunError(f"DATABASE_URL is not set. Expected {DATABASE_URL_FORMAT}") from error

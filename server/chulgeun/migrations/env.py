"""Alembic environment, used by `chulgeun migrate` and by the `alembic` command."""

import importlib
import pkgutil

from alembic import context
from sqlmodel import SQLModel

from chulgeun import models
from chulgeun.core.database import create_database_engine
from chulgeun.core.settings import load_settings

# Importing a module registers its tables in SQLModel.metadata.
for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
    importlib.import_module(module.name)

engine = context.config.attributes.get("engine")
if engine is None:
    engine = create_database_engine(load_settings().database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()

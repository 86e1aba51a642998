from alembic import command

from chulgeun.migrations import create_alembic_config


def test_models_and_migrations_agree(engine):
    config = create_alembic_config()
    config.attributes["engine"] = engine
    command.check(config)

"""Writes the reference data to its tables with COPY."""

from typing import Any, cast

import polars as pl
import psycopg
from psycopg import sql
from sqlmodel import Session, SQLModel

from chulgeun.models import reference
from chulgeun.pipeline.reference_data import ReferenceData

COPY_BATCH_SIZE = 100_000


def replace_reference_tables(session: Session, data: ReferenceData) -> None:
    stops = [
        data.stations.with_columns(kind=pl.lit("subway")),
        data.bus_stops.with_columns(kind=pl.lit("bus")),
    ]
    _replace_rows(session, reference.Region, data.regions)
    _replace_rows(session, reference.TransitStop, pl.concat(stops, how="diagonal"))
    _replace_rows(session, reference.Complex, data.complexes)
    _replace_rows(session, reference.Transaction, data.transactions.with_row_index("id", offset=1))
    _replace_rows(
        session,
        reference.ResidenceStat,
        data.residence_stats.with_columns(ref_month=pl.lit(data.ref_months["residence-stats"])),
    )
    _replace_rows(
        session,
        reference.WorkplaceDensity,
        data.workplace_density.with_columns(ref_month=pl.lit(data.ref_months["workplaces"])),
    )


def _replace_rows(session: Session, model: type[SQLModel], rows: pl.DataFrame) -> None:
    table = sql.Identifier(str(model.__tablename__))
    column_names = list(model.model_fields)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        # TRUNCATE is faster, but blocks readers until the commit, and /events reads the regions.
        deletion = sql.SQL("DELETE FROM {}" if model is reference.Region else "TRUNCATE {}")
        cursor.execute(deletion.format(table))
        statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT csv)").format(table, columns)
        with cursor.copy(statement) as copy:
            for batch in rows.select(column_names).iter_slices(COPY_BATCH_SIZE):
                copy.write(batch.write_csv(include_header=False))

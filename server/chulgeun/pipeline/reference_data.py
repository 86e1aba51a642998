"""Reads the nine sources and joins them into the reference data."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import polars as pl
from rich.console import Console

from chulgeun.pipeline.complexes import add_locations, build_complexes
from chulgeun.pipeline.overlaps import remove_superseded_rows
from chulgeun.pipeline.progress import show_stage
from chulgeun.pipeline.region_shapes import align_edges, describe_shapes, dissolve_districts
from chulgeun.pipeline.regions import build_regions, build_workplace_density
from chulgeun.pipeline.renames import apply_renames
from chulgeun.pipeline.split_dongs import list_candidate_pnus, resolve_split_dongs
from chulgeun.pipeline.stat_regions import derive_stat_regions, sum_residence_stats
from chulgeun.pipeline.stations import merge_stations
from chulgeun.pipeline.units import add_units
from chulgeun.sources.boundaries import read_boundaries
from chulgeun.sources.bus_stops import read_bus_stops
from chulgeun.sources.catalogue import SOURCE_CREDITS
from chulgeun.sources.complex_register import read_complex_register
from chulgeun.sources.dong_locator import DongLocator
from chulgeun.sources.files import SourceError, find_edition_month
from chulgeun.sources.parcels import read_parcels
from chulgeun.sources.region_codes import read_region_codes
from chulgeun.sources.region_index import RegionIndex
from chulgeun.sources.residence_stats import read_residence_stats
from chulgeun.sources.subway_stations import read_subway_stations
from chulgeun.sources.transactions import MONTHLY_RENT, read_transactions
from chulgeun.sources.validation import SourceReport
from chulgeun.sources.workplaces import read_workplaces


@dataclass(frozen=True)
class ReferenceData:
    """The rows of each frame are sorted, so that the same sources give the same bytes."""

    regions: pl.DataFrame
    residence_stats: pl.DataFrame
    workplace_density: pl.DataFrame
    stations: pl.DataFrame
    bus_stops: pl.DataFrame
    complexes: pl.DataFrame
    transactions: pl.DataFrame
    # YYYY-MM by source.
    ref_months: dict[str, str]


class SourceDirectory:
    """The operator's directory, which has one subdirectory for each source."""

    def __init__(self, path: Path, console: Console) -> None:
        if not path.is_dir():
            raise SourceError(f"The source directory {path} does not exist.")
        if missing_sources := [f"{name}/" for name in SOURCE_CREDITS if not (path / name).is_dir()]:
            raise SourceError(f"{path}: missing source {', '.join(missing_sources)}.")
        self.path = path
        self.console = console
        self.reports = {source: SourceReport() for source in SOURCE_CREDITS}

    @contextmanager
    def open_source(self, source: str) -> Iterator[tuple[Path, SourceReport]]:
        with show_stage(self.console, f"Reading {source}"):
            try:
                yield self.path / source, self.reports[source]
            except OSError as error:
                raise SourceError(f"Cannot read {source}/: {error}") from error


def build_reference_data(sources: SourceDirectory) -> ReferenceData:
    with sources.open_source("region-codes") as (directory, report):
        regions = read_region_codes(directory, report)
        report.stored_count = len(regions.sido_names | regions.district_names | regions.dong_names)
    with sources.open_source("residence-stats") as (directory, report):
        residence_rows, residence_month = read_residence_stats(directory, regions, report)
        report.stored_count = residence_rows.height
    stat_region_codes = derive_stat_regions(residence_rows, regions)
    with sources.open_source("boundaries") as (directory, report):
        dongs = read_boundaries(directory, regions, report)
        report.stored_count = len(dongs)
        aligned_dongs = align_edges(dongs)
        districts = dissolve_districts(aligned_dongs)
        # Both parts of 화성시 능동 are published with the same polygon, and only one is aligned.
        dongs |= aligned_dongs
        shapes = describe_shapes(dongs, districts, stat_region_codes)
    region_rows = build_regions(regions, stat_region_codes, shapes)
    locator = DongLocator(dongs, districts.values())

    with sources.open_source("workplaces") as (directory, report):
        workplaces, workplace_month = read_workplaces(directory, regions, report)
        report.stored_count = workplaces.height
    with sources.open_source("subway-stations") as (directory, report):
        stations = merge_stations(read_subway_stations(directory, locator, report))
        report.stored_count = stations.height
    with sources.open_source("bus-stops") as (directory, report):
        bus_stops = read_bus_stops(directory, locator, report)
        report.stored_count = bus_stops.height
    complexes, transactions, parcels = _load_housing(sources, regions)

    transaction_month = f"{transactions.select(pl.max('contract_date')).item():%Y-%m}"
    # These files state their date only in their names.
    edition_months = {
        source: find_edition_month(sources.path / source) or transaction_month
        for source in ("region-codes", "boundaries", "subway-stations")
    }
    return ReferenceData(
        regions=region_rows,
        residence_stats=sum_residence_stats(residence_rows, stat_region_codes),
        workplace_density=build_workplace_density(region_rows, workplaces),
        stations=stations,
        bus_stops=bus_stops,
        complexes=add_locations(complexes, parcels, stations, bus_stops),
        transactions=transactions,
        ref_months={
            **edition_months,
            "residence-stats": residence_month,
            "workplaces": workplace_month,
            "transactions": transaction_month,
        },
    )


def _load_housing(
    sources: SourceDirectory, regions: RegionIndex
) -> tuple[pl.DataFrame, pl.DataFrame, pl.DataFrame]:
    """Return the complexes, their transactions and the coordinates of their parcels."""
    with sources.open_source("transactions") as (directory, report):
        rows, coverages = read_transactions(directory, regions, report)
    with sources.open_source("parcels") as (directory, report):
        parcels = read_parcels(directory, regions, list_candidate_pnus(rows), report)

    with show_stage(sources.console, "Identifying complexes"):
        rows = apply_renames(resolve_split_dongs(rows, parcels["pnu"]))
        current_rows = remove_superseded_rows(rows, coverages)
        counted_rows = current_rows.filter(pl.col("deal_type") != MONTHLY_RENT)
        if counted_rows.is_empty():
            raise SourceError("transactions/: no row is a purchase or a jeonse contract.")
        complexes, transactions = build_complexes(counted_rows, rows, regions)
        parcels = parcels.join(complexes, on="pnu", how="semi")
    sources.reports["transactions"].stored_count = transactions.height
    sources.reports["transactions"].notes.append(
        f"Skipped {rows.height - current_rows.height:,} rows that a newer download supersedes "
        f"and {current_rows.height - counted_rows.height:,} monthly rents."
    )
    sources.reports["parcels"].stored_count = parcels.height
    unlocated_count = complexes.join(parcels, on="pnu", how="anti").height
    sources.reports["parcels"].notes.append(
        f"{unlocated_count:,} of {complexes.height:,} complexes have no coordinates."
    )

    with sources.open_source("complex-register") as (directory, report):
        complexes = add_units(complexes, read_complex_register(directory, regions, report))
        report.stored_count = complexes["units"].count()
    return complexes, transactions, parcels

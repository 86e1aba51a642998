"""Generates small source files in the published formats, so that a fresh clone has data.

The codes, names and rounded coordinates in `tables/` are real. Everything else is invented: the
districts' counts and price levels, the outlines, the complexes, their contracts and the bus stops.
"""

from pathlib import Path
from random import Random

from dev.sample_data.boundaries import build_dong_boundaries
from dev.sample_data.complex_files import write_complex_register, write_parcels
from dev.sample_data.complexes import generate_complexes
from dev.sample_data.contracts import generate_contracts
from dev.sample_data.geography import load_dongs, load_stations
from dev.sample_data.pension_files import write_residence_stats, write_workplaces
from dev.sample_data.region_files import write_boundaries, write_region_codes
from dev.sample_data.transaction_files import write_transactions
from dev.sample_data.transit_files import write_bus_stops, write_subway_stations

RANDOM_SEED = 1


def generate_sample_sources(output_directory: Path) -> None:
    """Write all nine sources in the layout that `chulgeun import-sources` reads."""
    random = Random(RANDOM_SEED)
    dongs = load_dongs()
    stations = load_stations()
    boundaries = build_dong_boundaries(dongs)
    complexes = generate_complexes(boundaries, stations, random)
    contracts = generate_contracts(complexes, random)

    write_region_codes(output_directory / "region-codes", dongs)
    write_boundaries(output_directory / "boundaries", boundaries)
    write_residence_stats(output_directory / "residence-stats", dongs, random)
    write_workplaces(output_directory / "workplaces", dongs, random)
    write_transactions(output_directory / "transactions", contracts)
    write_parcels(output_directory / "parcels", complexes)
    write_complex_register(output_directory / "complex-register", complexes)
    write_subway_stations(output_directory / "subway-stations", stations)
    write_bus_stops(output_directory / "bus-stops", complexes, random)

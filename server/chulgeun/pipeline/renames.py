"""Gives a renamed complex its newest name in all downloads."""

from collections import defaultdict

import polars as pl

PARCEL_KEY = ["type", "area_code", "parcel"]
COMPLEX_KEY = [*PARCEL_KEY, "name"]
CONTRACT_KEY = [*PARCEL_KEY, "deal_type", "contract_date", "area_m2", "floor", "price_manwon"]


def apply_renames(rows: pl.DataFrame) -> pl.DataFrame:
    """Replace old names. `rows` must still include the superseded rows, which show the renames."""
    newest_names: dict[tuple[str, ...], dict[str, str]] = defaultdict(dict)
    for *parcel_key, old_name, new_name in _find_renames(rows).iter_rows():
        names = newest_names[tuple(parcel_key)]
        # Every earlier name of either side follows, also when a rename is reverted.
        replaced_names = {names.setdefault(name, name) for name in (old_name, new_name)}
        names |= {name: new_name for name in names if names[name] in replaced_names}

    replacements = pl.DataFrame(
        [(*key, *pair) for key, names in newest_names.items() for pair in names.items()],
        schema=dict.fromkeys([*COMPLEX_KEY, "newest_name"], pl.String),
        orient="row",
    )
    return (
        rows.join(replacements, on=COMPLEX_KEY, how="left", maintain_order="left")
        .with_columns(name=pl.coalesce("newest_name", "name"))
        .drop("newest_name")
    )


def _find_renames(rows: pl.DataFrame) -> pl.DataFrame:
    """Return COMPLEX_KEY and `name_new` of each rename, oldest first.

    A complex was renamed if a newer download lacks its name on the parcel, and has one of its
    contracts under another name.
    """
    shared_parcels = rows.select(COMPLEX_KEY).unique().filter(pl.len().over(PARCEL_KEY) > 1)
    contracts = (
        rows.select(*CONTRACT_KEY, "name", "download_index")
        .join(shared_parcels, on=PARCEL_KEY, how="semi")
        # Downloads differ in the number of decimals of an area.
        .with_columns(pl.col("area_m2").round())
        .unique()
    )
    return (
        contracts.join(contracts, on=CONTRACT_KEY, suffix="_new", nulls_equal=True)
        .filter(pl.col("download_index") < pl.col("download_index_new"))
        .join(
            contracts,
            left_on=[*COMPLEX_KEY, "download_index_new"],
            right_on=[*COMPLEX_KEY, "download_index"],
            how="anti",
        )
        .group_by(*COMPLEX_KEY, "name_new")
        .agg(pl.col("download_index_new").max(), match_count=pl.len())
        # Neighbours can have an identical contract by chance, so the name with the most decides.
        .sort("match_count", "download_index_new", "name_new")
        .unique(COMPLEX_KEY, keep="last")
        .sort("download_index_new", *COMPLEX_KEY)
        .select(*COMPLEX_KEY, "name_new")
    )

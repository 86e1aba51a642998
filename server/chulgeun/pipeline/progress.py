"""The progress display and the summary of an import."""

from collections.abc import Iterator
from contextlib import contextmanager
from time import perf_counter

from rich.console import Console
from rich.table import Column, Table

from chulgeun.sources.validation import SourceReport


@contextmanager
def show_stage(console: Console, description: str) -> Iterator[None]:
    """Show a spinner while the stage runs, and then one line, which a log file also gets."""
    start_time = perf_counter()
    with console.status(description):
        yield
    console.print(f"{description}: {perf_counter() - start_time:.1f} s", highlight=False)


def print_summary(console: Console, reports: dict[str, SourceReport]) -> None:
    count_columns = [Column(title, justify="right") for title in ("Read", "Stored", "Rejected")]
    table = Table("Source", *count_columns)
    for source, report in reports.items():
        counts = (report.read_count, report.stored_count, len(report.rejections))
        table.add_row(source, *(f"{count:,}" for count in counts))
    console.print(table)
    for source, report in reports.items():
        # `out` prints file names and cell values without interpreting them as markup.
        for note in report.notes:
            console.out(f"{source}/: {note}", highlight=False)
        for rejection in report.rejections:
            console.out(f"Rejected {rejection}", style="yellow", highlight=False)

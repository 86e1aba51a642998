import sys
from collections.abc import Iterator
from contextlib import contextmanager


class ChulgeunError(Exception):
    """A failure that the operator can correct. Its message names the cause and the remedy."""


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Print a ChulgeunError to stderr without a traceback, and exit with status 1."""
    try:
        yield
    except ChulgeunError as error:
        print(f"Error: {error}", file=sys.stderr)
        sys.exit(1)

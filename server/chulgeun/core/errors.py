class ChulgeunError(Exception):
    """A failure that the operator can correct. The CLI prints its message without a traceback."""

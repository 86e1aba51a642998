"""One parser per published file, and the table reading that they share."""

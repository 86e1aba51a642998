"""Joins the parsed sources, builds the datasets and publishes them."""

"""Loads feeds of postings into the board."""

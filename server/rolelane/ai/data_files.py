"""Reads the vocabulary files that are stored beside the modules."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def load_data_file(relative_path: str) -> dict[str, Any]:
    """Return the TOML file at `relative_path`, which is relative to this package."""
    return tomllib.loads(files(__package__).joinpath(relative_path).read_text(encoding="utf-8"))


def split_list(text: str) -> list[str]:
    """Return the items of the comma-separated `text`."""
    return [item.strip() for item in text.split(",") if item.strip()]

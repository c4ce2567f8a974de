"""The rows of a feed, before validation."""

from dataclasses import dataclass


class FeedError(Exception):
    """The file as a whole cannot be read."""


@dataclass(frozen=True)
class FeedRecord:
    """`values` should be an object in the JSON Lines format, unless reading it gave `error`."""

    position: str
    values: object = None
    error: str | None = None
    # Set if the file itself identifies its feed, as an employer's export does.
    feed_name: str | None = None

"""Reads the objects that are drawn on a PDF page."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from pdfminer.layout import LTChar, LTCurve, LTFigure, LTImage, LTItem
from pdfplumber.page import Page

# Text that was converted to outlines is a picture too.
MIN_OUTLINE_COUNT = 50


@dataclass(frozen=True)
class PageContent:
    """`origin` is the distance from the top of the document to the page's y = 0."""

    characters: list[LTChar]
    shapes: list[LTCurve]
    has_images: bool
    origin: float


def read_page_content(page: Page) -> PageContent:
    # `page.chars` converts every object to a dictionary, which is slow on a decorated page.
    items = list(_flatten_figures(page.layout))
    shapes = [item for item in items if isinstance(item, LTCurve)]
    has_bitmaps = any(isinstance(item, LTImage) for item in items)
    return PageContent(
        characters=[item for item in items if isinstance(item, LTChar)],
        shapes=shapes,
        has_images=has_bitmaps or len(shapes) >= MIN_OUTLINE_COUNT,
        origin=page.initial_doctop + page.height,
    )


def _flatten_figures(items: Iterable[LTItem]) -> Iterator[LTItem]:
    for item in items:
        if isinstance(item, LTFigure):
            yield from _flatten_figures(item)
        else:
            yield item

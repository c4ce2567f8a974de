"""The text of a resume in reading order, independent of its file format."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Style:
    size: float = 10
    bold: bool = False
    italic: bool = False
    color: str = ""


@dataclass(frozen=True)
class Line:
    """A paragraph, or a row of `cells` that tabs, table borders or wide gaps separate.

    `style` is that of the first word, and `lead_text` is the text before the style changes.
    `gap_before` is the empty space above the line, in points.
    """

    cells: tuple[str, ...]
    style: Style = Style()
    lead_text: str = ""
    is_bullet: bool = False
    gap_before: float = 0
    starts_column: bool = False

    @property
    def text(self) -> str:
        return " | ".join(self.cells)

    @property
    def prominence(self) -> tuple[float, bool, bool]:
        return self.style.size, self.cells[0].isupper(), self.style.bold


@dataclass(frozen=True)
class Hyperlink:
    """`text` is the text that the link covers. It is empty for an icon."""

    url: str
    text: str


@dataclass(frozen=True)
class Document:
    lines: list[Line]
    hyperlinks: list[Hyperlink]
    has_images: bool

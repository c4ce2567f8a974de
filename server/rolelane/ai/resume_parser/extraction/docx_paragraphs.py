"""Reads the text and formatting of a DOCX paragraph."""

import re
from collections.abc import Iterator
from itertools import takewhile

from docx.oxml.ns import qn
from lxml.etree import _Element as Element

from rolelane.ai.resume_parser.document import Line, Style
from rolelane.ai.resume_parser.extraction.cleaning import clean_text, remove_bullet

CELL_SEPARATOR_PATTERN = re.compile(r"\t|[ \u00a0]{4,}")
RUN_CHARACTERS = {
    qn("w:tab"): "\t",
    qn("w:ptab"): "\t",
    qn("w:br"): "\n",
    qn("w:cr"): "\n",
    qn("w:noBreakHyphen"): "-",
    qn("w:sym"): " • ",
}
DISABLED_VALUES = (None, "0", "false", "off")
TWIPS_PER_POINT = 20


class ParagraphReader:
    def __init__(self, styles: Element) -> None:
        self._styles = {style.get(qn("w:styleId")): style for style in styles.iter(qn("w:style"))}
        self._defaults = list(styles.iter(qn("w:rPrDefault"), qn("w:pPrDefault")))

    def read_lines(self, paragraph: Element) -> Iterator[Line]:
        """Yield one line for each part of `paragraph` between manual line breaks."""
        style_id = get_property([paragraph], "w:pPr/w:pStyle") or "Normal"
        inherited = [*self._list_styles(style_id), *self._defaults]
        sources = [paragraph, *inherited]
        is_list_item = get_property(sources, "w:pPr/w:numPr/w:numId") not in DISABLED_VALUES
        gap = parse_number(get_property(sources, "w:pPr/w:spacing", "w:before")) / TWIPS_PER_POINT
        for runs in self._split_at_breaks(paragraph, inherited):
            text, has_bullet = remove_bullet("".join(run_text for run_text, _ in runs))
            if cells := tuple(filter(None, map(clean_text, CELL_SEPARATOR_PATTERN.split(text)))):
                style, lead_text = _find_lead(runs)
                yield Line(cells, style, lead_text, is_list_item or has_bullet, gap)
                is_list_item, gap = False, 0

    def _split_at_breaks(
        self, paragraph: Element, inherited: list[Element]
    ) -> list[list[tuple[str, Style]]]:
        lines: list[list[tuple[str, Style]]] = [[]]
        for run in paragraph.iter(qn("w:r")):
            # A run in a text box belongs to that box's paragraph, and tracked removals to none.
            if next(run.iterancestors(qn("w:p"), qn("w:del"), qn("w:moveFrom"))) is paragraph:
                style = self._read_style(run, inherited)
                first_text, *other_texts = _read_run_text(run).split("\n")
                lines[-1].append((first_text, style))
                lines += [[(text, style)] for text in other_texts]
        return lines

    def _read_style(self, run: Element, inherited: list[Element]) -> Style:
        sources = [run, *self._list_styles(get_property([run], "w:rPr/w:rStyle")), *inherited]
        half_points = parse_number(get_property(sources, "w:rPr/w:sz"))
        return Style(
            size=half_points / 2 or Style.size,
            bold=get_property(sources, "w:rPr/w:b") not in DISABLED_VALUES,
            italic=get_property(sources, "w:rPr/w:i") not in DISABLED_VALUES,
            color=get_property(sources, "w:rPr/w:color") or "",
        )

    def _list_styles(self, style_id: str | None) -> list[Element]:
        """Return the style with `style_id`, followed by those that it is based on."""
        styles: list[Element] = []
        while style_id and style_id in self._styles and self._styles[style_id] not in styles:
            styles.append(self._styles[style_id])
            style_id = get_property(styles[-1:], "w:basedOn")
        return styles


def get_property(sources: list[Element], path: str, attribute: str = "w:val") -> str | None:
    """Return `attribute` of the first element at `path` in `sources`; "" if it has no value."""
    qualified_path = "/".join(map(qn, path.split("/")))
    for source in sources:
        element = source.find(qualified_path)
        if element is not None:
            return element.get(qn(attribute), "")
    return None


def parse_number(value: str | None) -> int:
    return int(value) if value and value.isdecimal() else 0


def _read_run_text(run: Element) -> str:
    return "".join(
        (child.text or "") if child.tag == qn("w:t") else RUN_CHARACTERS.get(child.tag, "")
        for child in run
    )


def _find_lead(runs: list[tuple[str, Style]]) -> tuple[Style, str]:
    """Return the style of the first word, and the text up to the first word in another style."""
    word_runs = [run for run in runs if any(map(str.isalnum, run[0]))]
    style = (word_runs or runs)[0][1]
    lead_runs = takewhile(lambda run: run[1] == style or run not in word_runs, runs)
    return style, clean_text(remove_bullet("".join(text for text, _ in lead_runs))[0])

"""Converts an HTML, Markdown or plain description to the board's text format.

A heading starts with "## " and a list item with "- ". A blank line separates blocks.
"""

import html
import re
from html.parser import HTMLParser

HTML_TAG_PATTERN = re.compile(r"</(p|div|li|ul|h\d|strong|b|span)>|<(p|li|br ?/?)>", re.IGNORECASE)
HEADING_TAGS = ("h1", "h2", "h3", "h4", "h5", "h6")
BLOCK_TAGS = ("p", "div", "section", "blockquote", "table", "tr", "hr", *HEADING_TAGS)
BOLD_TAGS = ("b", "strong")
HIDDEN_TAGS = ("script", "style")

BULLET_PATTERN = re.compile(r"[-*+–] +|[•·●▪◦■] *")
HEADING_PATTERN = re.compile(r"#{1,6} +(.+)|\*\*([^*]{2,80})\*\*:?|([A-Z][^.:*]{2,50}):")
LINK_PATTERN = re.compile(r"\[([^\[\]]+)\]\(https?://[^()\s]+\)")
ESCAPE_PATTERN = re.compile(r"\\+([^\w\s])")
EMPTY_LINE_CHARACTERS = " -=_*#"


class HtmlTextExtractor(HTMLParser):
    """Writes Markdown to `fragments`."""

    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self._is_hidden = False
        self._is_in_item = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._write_boundary(tag)
        if tag == "li":
            self.fragments.append("\n- ")
            self._is_in_item = True
        elif tag == "br":
            self.fragments.append(" " if self._is_in_item else "\n")
        elif tag in HEADING_TAGS and not self._is_in_item:
            self.fragments.append("## ")
        self._is_hidden = tag in HIDDEN_TAGS

    def handle_endtag(self, tag: str) -> None:
        self._write_boundary(tag)
        self._is_hidden = False

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self.fragments.append(data.replace("\r", " ").replace("\n", " "))

    def _write_boundary(self, tag: str) -> None:
        if tag in ("li", "ul", "ol"):
            self._is_in_item = False
        if tag in (*BLOCK_TAGS, "ul", "ol"):
            self.fragments.append(" " if self._is_in_item else "\n\n")
        elif tag in BOLD_TAGS:
            self.fragments.append("**")
        elif tag in ("td", "th"):
            self.fragments.append(" ")


def format_description(source: str) -> str:
    if HTML_TAG_PATTERN.search(source):
        extractor = HtmlTextExtractor()
        extractor.feed(source)
        extractor.close()
        text = "".join(extractor.fragments).replace("****", "")
    else:
        text = html.unescape(source)
    return _join_lines([_format_line(line) for line in text.splitlines()])


def _format_line(source_line: str) -> str:
    line = " ".join(source_line.split())
    prefix = ""
    if bullet := BULLET_PATTERN.match(line):
        prefix, line = "- ", line[bullet.end() :]
    elif heading := HEADING_PATTERN.fullmatch(line):
        prefix, line = "## ", "".join(heading.groups("")).rstrip(":* ")
    line = ESCAPE_PATTERN.sub(r"\1", LINK_PATTERN.sub(r"\1", line.replace("**", ""))).strip()
    return prefix + line if line.strip(EMPTY_LINE_CHARACTERS) else ""


def _join_lines(lines: list[str]) -> str:
    """Put one blank line around each heading and list, and none between two list items."""
    fragments = []
    previous_prefix, follows_blank = "", False
    for line in lines:
        if line:
            prefix = next((marker for marker in ("- ", "## ") if line.startswith(marker)), "")
            continues_list = prefix == previous_prefix == "- "
            continues_paragraph = prefix == previous_prefix == "" and not follows_blank
            fragments += ["\n" if continues_list or continues_paragraph else "\n\n", line]
            previous_prefix = prefix
        follows_blank = not line
    return "".join(fragments[1:])

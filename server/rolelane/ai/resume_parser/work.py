"""Reads the work history."""

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.resume_parser.casing import restore_title_case
from rolelane.ai.resume_parser.dates import DateRange, find_date_range
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.entries import Entry
from rolelane.ai.resume_parser.header_parts import split_header
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.resume_parser.lexicon import has_legal_form, has_role_word, is_term
from rolelane.ai.resume_parser.locations import is_location
from rolelane.ai.resume_parser.positions import Position, list_positions

USUAL_ORDER_SCORE = 0.6
TEAM_SEPARATORS = (",", " -", " –", " —", " (")


def parse_work(entries: list[Entry]) -> list[WorkEntry]:
    readings = [list_positions(entry.header) for entry in entries]
    is_title_first = _is_title_usually_first(readings)
    items: list[WorkEntry] = []
    # A company on a line above a title also applies to the titles that follow.
    company_line: Line | None = None
    for entry, positions in zip(entries, readings, strict=True):
        position = _choose_position(positions, is_title_first)
        if position.title and is_term(position.title.text, "career_breaks"):
            continue
        if company_line and _is_further_role(entry, position, company_line):
            titles = [item for item in positions if item.company is None]
            company = items[-1].company
            if not items[-1].title:
                items.pop()
            items.append(_build_item(entry, _choose_position(titles, is_title_first), company))
        elif position.title or position.company:
            company = position.company.text if position.company else ""
            items.append(_build_item(entry, position, company))
            company_line = _find_company_heading(entry, position)
    return items


def _choose_position(positions: list[Position], is_title_first: bool) -> Position:
    def score_position(position: Position) -> float:
        has_unusual_order = position.is_title_first is (not is_title_first)
        return position.score - USUAL_ORDER_SCORE * has_unusual_order

    return max(positions, key=score_position)


def _is_title_usually_first(readings: list[list[Position]]) -> bool:
    def sum_scores(*, is_title_first: bool) -> float:
        return sum(
            max((item.score for item in items if item.is_title_first is is_title_first), default=0)
            for items in readings
        )

    return sum_scores(is_title_first=True) >= sum_scores(is_title_first=False)


def _find_company_heading(entry: Entry, position: Position) -> Line | None:
    title, company = position.title, position.company
    if company and (title is None or company.line_index < title.line_index):
        return entry.header[company.line_index]
    return None


def _is_further_role(entry: Entry, position: Position, company_line: Line) -> bool:
    """Return whether `entry` names no employer. In "Engineer, Payments", Payments is a team."""
    title, company = position.title, position.company
    if company is None:
        # A lone name in the style of the previous company is the next company.
        is_company = entry.header[0].style == company_line.style
        return title is not None and (has_role_word(title.text) or not is_company)
    if has_legal_form(company.text):
        return False
    has_company_style = entry.header[company.line_index].style == company_line.style
    if title is None:
        return not has_company_style and entry.dates is not None
    if company.line_index == title.line_index:
        remainder = entry.header[title.line_index].text.partition(title.text)[2]
        return has_role_word(title.text) and remainder.startswith(TEAM_SEPARATORS)
    return company.line_index > title.line_index and not has_company_style


def _build_item(entry: Entry, position: Position, company: str) -> WorkEntry:
    dates = entry.dates or DateRange()
    return WorkEntry(
        title=restore_title_case(position.title.text) if position.title else "",
        company=restore_title_case(company),
        start=dates.start if dates.is_range else dates.end,
        end=dates.end,
        current=dates.current,
        summary="\n".join(_list_achievements(entry, position)),
    )


def _list_achievements(entry: Entry, position: Position) -> list[str]:
    name_indexes = [part.line_index for part in (position.title, position.company) if part]
    names = [part.text for part in (position.title, position.company) if part]
    # A short description without a bullet looks like part of the header.
    unused_lines = [
        line
        for line in entry.header[max(name_indexes, default=0) + 1 :]
        if not find_date_range(line.text)
        and any(
            not is_location(part.text) and part.text not in names for part in split_header([line])
        )
    ]
    texts = (" ".join(line.cells) for line in (*unused_lines, *entry.description))
    return [text for text in texts if not text.endswith(":") and not match_heading(text)]

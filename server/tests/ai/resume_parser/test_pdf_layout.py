import pytest

from tests.support.resumes import (
    Column,
    build_column_pdf,
    create_pdf_document,
    draw_column,
    list_positions,
    parse_in_process,
    parse_markup,
)

EXPERIENCE = """
    ## Experience
    **Buyer\t2020 - 2023
    Fauna
    • Cut costs
    **Clerk\t2018 - 2020
    Zipp
    • Filed orders
"""
SIDEBAR = "## Contact\nada@example.com\n## Skills\nExcel\nTendering\nForecasting"
POSITIONS = [("Buyer", "Fauna"), ("Clerk", "Zipp")]


def parse_columns(*columns):
    return parse_in_process(build_column_pdf(*columns))


def list_summaries(applicant):
    return [item.summary for item in applicant.work_items]


@pytest.mark.parametrize(("main_left", "sidebar_left"), [(200, 40), (40, 420)])
def test_sidebar_is_read_apart_from_the_main_column(main_left, sidebar_left):
    applicant = parse_columns(
        Column(EXPERIENCE, main_left, main_left + 340), Column(SIDEBAR, sidebar_left)
    )

    assert list_positions(applicant) == POSITIONS
    assert applicant.skills == ("Excel", "Tendering", "Forecasting")


def test_date_column_is_read_with_its_rows():
    applicant = parse_columns(
        Column("2020 - 2023\n\n2018 - 2020", left=40, top=68),
        Column("## Experience\n**Buyer\nFauna\n**Clerk\nZipp", left=140),
    )

    assert list_positions(applicant) == POSITIONS
    assert [item.start for item in applicant.work_items] == ["2020", "2018"]


@pytest.mark.parametrize("dates", ["May 2020 -\nJune 2023", "May 2020\n-\nJune 2023"])
def test_stacked_dates_are_one_range(dates):
    applicant = parse_columns(
        Column(f"## Experience\n{dates}", left=40),
        Column("**Buyer\nFauna\n• Cut costs", left=140, top=68),
    )

    assert [(item.start, item.end) for item in applicant.work_items] == [("2020-05", "2023-06")]


def test_headings_in_the_margin_title_the_text_beside_them():
    applicant = parse_columns(
        Column("## Contact\n\n\n## Experience", left=40, top=46),
        Column("**Links\nada.example.com", left=140),
        Column("**Buyer\t2020 - 2023\nFauna", left=140, top=96),
    )

    assert list_positions(applicant) == POSITIONS[:1]


def test_date_beside_the_first_bullet_belongs_to_the_header():
    applicant = parse_markup("## Experience\nBuyer, Fauna\tSalem, OR\n• Cut costs\t2020 - 2023")

    assert [(item.start, item.summary) for item in applicant.work_items] == [("2020", "Cut costs")]


def test_side_by_side_jobs_keep_their_achievements():
    applicant = parse_columns(
        Column("## Experience\n**Buyer\nFauna\n2020 - 2023\n• Cut costs"),
        Column("**Clerk\nZipp\n2018 - 2020\n• Filed orders", left=300, top=68),
    )

    assert list_summaries(applicant) == ["Cut costs", "Filed orders"]


def test_side_by_side_sections_leave_the_dates_above_them():
    applicant = parse_columns(
        Column(EXPERIENCE),
        Column("## Languages\nDutch", top=200),
        Column("## Skills\nExcel", left=300, top=200),
    )

    assert [item.start for item in applicant.work_items] == ["2020", "2018"]
    assert applicant.skills == ("Excel",)


@pytest.mark.parametrize(
    ("line_end", "next_line", "expected"),
    [
        ("across", "Europe", "across Europe"),
        ("in devel-", "opment", "in development"),
        ("as cross-", "functional lead", "as cross-functional lead"),
    ],
)
def test_wrapped_achievement_is_joined(line_end, next_line, expected):
    opening = "Negotiated contracts with forty suppliers of packaging"

    applicant = parse_markup(
        f"## Experience\nBuyer, Fauna, 2020\n• {opening} {line_end}\n{next_line}\n• Hired two"
    )

    assert list_summaries(applicant) == [f"{opening} {expected}\nHired two"]


def test_letter_spacing_does_not_split_words():
    pdf = create_pdf_document()
    pdf.set_char_spacing(3)
    draw_column(pdf, Column("# ADA QUILL\n## WORK EXPERIENCE\nBuyer, Fauna, 2020 - 2023"))

    applicant = parse_in_process(pdf.output())

    assert applicant.resume_text.splitlines()[:2] == ["ADA QUILL", "WORK EXPERIENCE"]


def test_text_that_is_drawn_twice_is_read_once():
    applicant = parse_columns(Column("Ada Quill", left=50), Column("Ada Quill", left=50.4))

    assert applicant.resume_text == "Ada Quill"


def test_drawn_dots_are_bullets():
    pdf = create_pdf_document()
    draw_column(pdf, Column("## Experience\n**Buyer\t2020 - 2023"))
    pdf.circle(55, 97, 1.5, style="F")
    pdf.text(64, 100, "Supplier Audits")

    assert list_summaries(parse_in_process(pdf.output())) == ["Supplier Audits"]


def test_page_footer_does_not_interrupt_a_job():
    pdf = create_pdf_document()
    draw_column(pdf, Column("## Experience\nBuyer, Fauna\t2020 - 2023\n• Cut costs"))
    draw_column(pdf, Column("Updated May 2024\tPage 1 of 2", top=800))
    pdf.add_page()
    draw_column(pdf, Column("• Hired two"))

    assert list_summaries(parse_in_process(pdf.output())) == ["Cut costs\nHired two"]


def test_link_annotations_are_read_from_the_contact_details_only():
    pdf = create_pdf_document()
    draw_column(pdf, Column(f"Portfolio\n{EXPERIENCE.strip()}"))
    pdf.link(50, 54, 40, 12, "https://ada.example.com")
    pdf.link(50, 100, 40, 12, "https://fauna.example.com")

    assert parse_in_process(pdf.output()).links == ("https://ada.example.com",)

import pytest

from rolelane.ai.applicant import WorkEntry
from tests.support.resumes import list_positions, parse_markup


def parse_experience(markup):
    return parse_markup(f"## Experience\n{markup.strip()}")


@pytest.mark.parametrize(
    "header",
    [
        "**Line Cook\t2019 - 2021\nOsteria Verde",
        "**Osteria Verde\tDenver, CO\nLine Cook\t2019 - 2021",
        "2019 - 2021\n**Line Cook\nOsteria Verde, Denver",
        "Line Cook at Osteria Verde (2019 - 2021)",
        "Line Cook, Osteria Verde, Denver, CO\t2019 - 2021",
        "OSTERIA VERDE | LINE COOK\n2019 - 2021 | Remote",
        "Osteria Verde, Denver — Line Cook\n2019 - 2021 (2 years 3 months)",
        "Company: Osteria Verde\nPosition: Line Cook (Part-time)\nPeriod: 2019 - 2021",
        "**Line Cook\nOsteria Verde-Fort Collins, CO\n2019 to 2021",
        "• Worked as a Line Cook at Osteria Verde from 2019 to 2021",
    ],
)
def test_header_gives_title_company_and_dates(header):
    applicant = parse_experience(f"{header}\n• Ran the grill")

    assert applicant.work_items == (
        WorkEntry("Line Cook", "Osteria Verde", "2019", "2021", summary="Ran the grill"),
    )


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("## Berufserfahrung\nseit 2020: Buchhalterin bei der Holm AG in Kiel", "Buchhalterin"),
        ("## Expérience\nChargée de clientèle chez Holm AG\t2020 - 2022", "Chargée de clientèle"),
        ("## Experiencia laboral\nJefa de ventas en Holm AG (2020 - 2022)", "Jefa de ventas"),
        ("## Experiência profissional\nHolm AG — Analista fiscal\n2020 a 2022", "Analista fiscal"),
    ],
)
def test_other_languages_are_read(markup, expected):
    assert list_positions(parse_markup(markup)) == [(expected, "Holm AG")]


@pytest.mark.parametrize(
    "company", ["Quillon Analytics", "Baker Moss", "Reed, Hale & Co.", "Nokia"]
)
def test_company_that_resembles_a_role_or_a_place_is_kept(company):
    applicant = parse_experience(f"**{company}\t2019 - 2021\nOffice Manager")

    assert list_positions(applicant) == [("Office Manager", company)]


@pytest.mark.parametrize("title", ["Manager, Client Services", "Analyst (Capital Markets)", "CNA"])
@pytest.mark.parametrize("separator", [" | ", "\n", " at ", " — "])
def test_title_keeps_its_department_and_acronym(title, separator):
    applicant = parse_experience(f"**{title}{separator}Brightline\n2019 - 2021")

    assert list_positions(applicant) == [(title, "Brightline")]


def test_unknown_title_follows_the_order_of_the_other_jobs():
    applicant = parse_experience("""
        **Harbor Books\t2021 - 2023
        Store Manager
        • Opened a second shop
        **Fauna\t2019 - 2021
        Key Holder
    """)

    assert list_positions(applicant)[1] == ("Key Holder", "Fauna")


def test_roles_under_one_company_share_it():
    applicant = parse_experience("""
        **Larkfield Hospital\t2017 - Present
        Charge Nurse, Oncology\t2021 - Present
        • Led the night shift
        Staff Nurse, Oncology\t2017 - 2021
        • Cared for six patients
        **Moss Clinic\t2015 - 2017
        Practice Nurse
    """)

    assert list_positions(applicant) == [
        ("Charge Nurse, Oncology", "Larkfield Hospital"),
        ("Staff Nurse, Oncology", "Larkfield Hospital"),
        ("Practice Nurse", "Moss Clinic"),
    ]


def test_jobs_without_dates_are_separated():
    applicant = parse_experience("**Barista\nKiln\n• Made drinks\n**Courier\nZipp\n• Rode a bike")

    assert list_positions(applicant) == [("Barista", "Kiln"), ("Courier", "Zipp")]


def test_years_in_an_achievement_start_no_job():
    applicant = parse_experience("Buyer, Fauna\t2018 - 2023\n• Cut costs by 9% in 2020 - 2021")

    assert [item.summary for item in applicant.work_items] == ["Cut costs by 9% in 2020 - 2021"]


def test_description_on_the_header_line_becomes_the_summary():
    applicant = parse_experience("• Buyer at Fauna (2018-2023): Negotiated with 40 suppliers.")

    assert applicant.work_items[0].summary == "Negotiated with 40 suppliers."


def test_subheading_does_not_end_the_section():
    applicant = parse_experience("""
        Buyer, Fauna\t2020 - 2023
        **Achievements:
        • Cut costs
        Clerk, Zipp\t2018 - 2020
    """)

    assert [item.summary for item in applicant.work_items] == ["Cut costs", ""]


def test_unknown_heading_in_the_heading_format_ends_the_section():
    applicant = parse_experience(
        "Buyer, Fauna\t2020 - 2023\n## Weekends\nCoach, Otters\t2019 - 2022"
    )

    assert list_positions(applicant) == [("Buyer", "Fauna")]


def test_career_break_is_not_a_job():
    applicant = parse_experience("Buyer, Fauna\t2020 - 2023\nParental leave\t2019 - 2020")

    assert list_positions(applicant) == [("Buyer", "Fauna")]


def test_jobs_are_found_without_headings():
    applicant = parse_markup("Ada Quill\nada@example.com\nBuyer, Fauna Ltd, 2020 - 2023")

    assert list_positions(applicant) == [("Buyer", "Fauna Ltd")]

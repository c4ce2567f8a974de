import pytest

from rolelane.ai.applicant import EducationEntry
from tests.support.resumes import parse_markup


def parse_education(markup):
    return parse_markup(f"## Education\n{markup}").education


@pytest.mark.parametrize(
    ("text", "degree", "field"),
    [
        ("Bachelor of Arts in History, Minor in Music", "Bachelor of Arts", "History"),
        ("B.S. Geology, GPA 3.7", "B.S.", "Geology"),
        ("Geology, B.S.", "B.S.", "Geology"),
        ("Graphic Design (B.A.)", "B.A.", "Graphic Design"),
        ("BA (Hons) Drama", "BA (Hons)", "Drama"),
        ("Master of Social Work", "Master of Social Work", ""),
        ("Master of Science in Nursing (MSN)", "Master of Science", "Nursing"),
        ("Bachelor of Science - BS, Geology", "Bachelor of Science", "Geology"),
        ("High School Diploma", "High School Diploma", ""),
        ("M. Sc. Maschinenbau", "M. Sc.", "Maschinenbau"),
        ("Licence en droit", "Licence", "droit"),
        ("Grado en Enfermería", "Grado", "Enfermería"),
        ("Mestrado em Economia", "Mestrado", "Economia"),
        ("• B.S. with distinction, Geology", "B.S.", "Geology"),
        ("BS in Business, Marketing", "BS", "Business, Marketing"),
        ("MBA\n• Major: Finance", "MBA", "Finance"),
    ],
)
def test_degree_is_separated_from_its_field(text, degree, field):
    education = parse_education(f"**Lakeside University\t2015 - 2019\n{text}")

    assert education == (EducationEntry("Lakeside University", degree, field, "2015", "2019"),)


@pytest.mark.parametrize(
    ("text", "school"),
    [
        ("BSc Physics, Lakeside University, Leeds", "Lakeside University"),
        ("BSc Physics at Lakeside University", "Lakeside University"),
        ("BSc Physics, University of California, Merced", "University of California, Merced"),
        ("BS Physics | NC State University | 2021", "NC State University"),
        ("KAIST\nBSc Physics", "KAIST"),
    ],
)
def test_school_is_found(text, school):
    assert [item.school for item in parse_education(text)] == [school]


def test_single_date_is_the_end():
    (item,) = parse_education("Lakeside University\tExpected May 2028")

    assert (item.start, item.end) == (None, "2028-05")


def test_degrees_under_one_school_share_it():
    education = parse_education("**Lakeside University\nMSc Physics\t2021\nBSc Physics\t2019")

    assert [(item.school, item.end) for item in education] == [
        ("Lakeside University", "2021"),
        ("Lakeside University", "2019"),
    ]


def test_studies_without_dates_are_separated():
    education = parse_education("MSc Physics, Lakeside University\nBSc Physics, Moss College")

    assert [item.school for item in education] == ["Lakeside University", "Moss College"]

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.ranking import suggest_roles


def create_applicant(current_title, earlier_title, education=()):
    work_items = (
        WorkEntry(earlier_title, start="2018", end="2022"),
        WorkEntry(current_title, start="2022", current=True),
    )
    return Applicant(work_items=work_items, education=education)


def test_current_role_comes_before_an_earlier_one():
    applicant = create_applicant("Senior UX Designer", "Graphic Designer")

    assert suggest_roles(applicant) == ["UX designer", "Graphic designer"]


def test_earlier_career_is_left_out():
    assert suggest_roles(create_applicant("Accountant", "Chef")) == ["Accountant"]


def test_earlier_entry_role_is_left_out():
    assert suggest_roles(create_applicant("RN", "Nursing Assistant")) == ["Registered nurse"]


def test_recent_degree_outranks_a_student_job():
    education = (EducationEntry(field="Computer Science", end="2026"),)

    assert suggest_roles(create_applicant("Barista", "Cashier", education)) == ["Software engineer"]


def test_title_outside_the_vocabulary_is_kept_without_its_level():
    assert suggest_roles(create_applicant("Senior Sommelier", "Sommelier")) == ["Sommelier"]


def test_resume_text_is_used_without_a_work_history():
    assert suggest_roles(Applicant(resume_text="Ada Quill\nElectrician\n")) == ["Electrician"]

import pytest

from rolelane.ai.drafting.request import Draft, NoDraftReason
from tests.support.drafting import build_applicant_with_lines, request_draft


@pytest.mark.parametrize(
    ("line", "expected_ending"),
    [
        (
            "Rebuilt the tax engine, cutting errors by 40% and saving $9k",
            "I rebuilt the tax engine. That work cut errors by 40% and saved $9k.",
        ),
        (
            "Cut refunds by 12% by rewriting the size guide",
            "I cut refunds by 12%. I did that by rewriting the size guide.",
        ),
        (
            "Built a reading app used by 90,000 pupils",
            "I built a reading app. What sets it apart for me is its scale: 90,000 pupils.",
        ),
        (
            "Built a rota tool to simplify shift swaps",
            "I built a rota tool. The aim was to simplify shift swaps.",
        ),
        (
            "Built a tool that saved 9 hours and trained its users",
            "I built a tool that saved 9 hours and trained its users.",
        ),
        (
            "Moved the front tills; waits fell by 30%",
            "I moved the front tills. As a result, waits fell by 30%.",
        ),
        (
            "Built a bot that handles 900 returns a day",
            "I built a bot. It handles 900 returns a day.",
        ),
        ("Built a kit, now used by 5 teams", "I built a kit. It is now used by 5 teams."),
        ("Built a kit adopted by 5 teams", "I built a kit. It was adopted by 5 teams."),
    ],
)
def test_proudest_work_gives_its_outcome_a_sentence(line, expected_ending):
    draft = request_draft("What are you proudest of?", build_applicant_with_lines(line))

    assert draft.text.endswith(expected_ending)


def test_reason_for_pride_is_the_result():
    assert "is that it cut errors by 40%." in request_draft("What are you proudest of? Why?").text


def test_solved_problem_is_told_as_aim_action_and_result():
    applicant = build_applicant_with_lines(
        "Cut page load time by 60% by replacing the cover images"
    )

    assert request_draft("Describe a hard problem you solved", applicant).text == (
        "One of the biggest challenges I took on as a Senior Software Engineer at Tidewater Labs "
        "was to reduce page load time. To get there, I replaced the cover images. "
        "That cut it by 60%."
    )


def test_infinitive_is_not_read_as_the_end_of_a_measure():
    applicant = build_applicant_with_lines("Built a kit that halved time to open new shops")

    assert (
        "halved time to open new shops"
        in request_draft("Describe a hard problem you solved", applicant).text
    )


def test_project_is_the_challenge_of_a_resume_without_results():
    applicant = build_applicant_with_lines("Built the search pages of a reading app")

    assert "search pages" in request_draft("Describe a hard problem you solved", applicant).text


def test_question_about_the_method_needs_a_line_that_states_one():
    applicant = build_applicant_with_lines("Built a reading app used by 90,000 pupils")

    result = request_draft("Describe a problem you solved. How did you solve it?", applicant)

    assert result is NoDraftReason.NO_EVIDENCE


def test_question_about_the_tools_gets_a_line_that_names_one():
    lines = ("Built a tax engine, cutting errors by 40%", "Built a stock report in Python")

    draft = request_draft(
        "Describe a project. Which tools did you use?", build_applicant_with_lines(*lines)
    )

    assert "where I built a stock report in Python." in draft.text


@pytest.mark.parametrize(
    "question",
    [
        "Describe a system you designed. How did you test it?",
        "Describe a system you designed. How big was the team?",
        "Describe your experience with Python, including any packages you publish",
        "How have you approached mentoring?",
        "Describe a time you mentored someone",
        "Why us? Which of our shipping routes would you extend?",
    ],
)
def test_question_that_asks_for_more_than_a_line_says_gets_no_draft(question):
    assert isinstance(request_draft(question), NoDraftReason)


def test_remark_after_a_question_does_not_prevent_a_draft():
    assert isinstance(request_draft("Describe a system you designed. We read every reply."), Draft)


def test_work_of_another_occupation_is_no_technical_challenge():
    applicant = build_applicant_with_lines(
        "Grew sales by 9% through weekly tastings", title="Store Manager"
    )

    assert (
        request_draft("Describe a hard technical problem", applicant) is NoDraftReason.NO_EVIDENCE
    )


def test_something_built_is_one_thing():
    lines = ("Delivered 11 websites, raising sales by 20%", "Built a rota tool for the depot")

    draft = request_draft("Tell us about something you built", build_applicant_with_lines(*lines))

    assert "where I built a rota tool" in draft.text


def test_shorter_activity_is_sped_up_and_not_reduced():
    applicant = build_applicant_with_lines(
        "Built a test rig, cutting release testing from 3 days to 1"
    )

    assert (
        "to speed up release testing"
        in request_draft("What is the hardest thing you have worked on?", applicant).text
    )


def test_work_that_finished_early_is_a_project():
    lines = ("Negotiated orders that saved $9,000", "Completed a 40-unit block ahead of schedule")

    draft = request_draft("What project are you proud of?", build_applicant_with_lines(*lines))

    assert "where I completed a 40-unit block" in draft.text

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.drafting.grammar.sentences import split_sentences
from rolelane.ai.drafting.limits import Limit, Unit, parse_limits
from rolelane.ai.drafting.request import DraftLength, NoDraftReason
from tests.support.drafting import build_applicant_with_lines, request_draft

SINGLE_EXAMPLE_QUESTION = "Have you mentored engineers? Please give an example."


@pytest.mark.parametrize(
    ("instruction", "expected_limits"),
    [
        ("Use 80 words or fewer", [Limit(Unit.WORD, maximum=80)]),
        ("(max. 1,200 chars)", [Limit(Unit.CHARACTER, maximum=1200)]),
        ("Word limit: 90", [Limit(Unit.WORD, maximum=90)]),
        ("In two to four sentences", [Limit(Unit.SENTENCE, 2, 4)]),
        ("In a sentence or two", [Limit(Unit.SENTENCE, maximum=2)]),
        ("In a single line", [Limit(Unit.SENTENCE, maximum=1)]),
        ("Write at least 50 words", [Limit(Unit.WORD, minimum=50)]),
        ("Name 3 projects from the last 2 years", []),
    ],
)
def test_stated_limit_is_read(instruction, expected_limits):
    assert parse_limits(instruction, None) == expected_limits


def test_draft_keeps_to_a_word_limit():
    assert 20 < len(request_draft("Why us? (45 words max)").text.split()) <= 45


def test_draft_keeps_to_a_sentence_limit():
    assert len(split_sentences(request_draft("In two sentences, why this role?").text)) == 2


@pytest.mark.parametrize("question", ["why should we pick you?", "what are you proudest of?"])
def test_example_is_condensed_to_one_sentence(question):
    assert len(split_sentences(request_draft(f"In one sentence, {question}").text)) == 1


@given(st.integers(min_value=1, max_value=700))
def test_draft_fits_max_length_without_a_cut_sentence(max_length):
    result = request_draft("Why us?", max_length=max_length)

    assert result is NoDraftReason.LENGTH_LIMIT or (
        len(result.text) <= max_length and result.text.endswith(".")
    )


def test_draft_is_not_padded_to_reach_a_minimum():
    assert request_draft("Why us? Write at least 400 words.") is NoDraftReason.LENGTH_LIMIT


def test_shorter_keeps_part_of_the_evidence():
    current = request_draft("Why us?")

    shorter = request_draft("Why us?", length=DraftLength.SHORTER, current_draft=current.text)

    assert len(shorter.text) < len(current.text)
    assert set() < set(shorter.evidence) < set(current.evidence)


def test_longer_adds_evidence():
    current = request_draft("Why us?")

    longer = request_draft("Why us?", length=DraftLength.LONGER, current_draft=current.text)

    assert set(longer.evidence) > set(current.evidence)


def test_another_example_leads_with_other_evidence():
    current = request_draft("Share a career highlight")

    other = request_draft("Share a career highlight", variant=1, current_draft=current.text)

    assert "invoice service" in current.text
    assert "invoice service" not in other.text


def test_rewording_is_not_offered_as_another_example():
    applicant = build_applicant_with_lines("Rebuilt the invoice service, cutting errors by 40%")
    current = request_draft("Anything else to add?", applicant)

    result = request_draft(
        "Anything else to add?", applicant, variant=1, current_draft=current.text
    )

    assert result is NoDraftReason.NO_OTHER_EXAMPLE


@pytest.mark.parametrize(
    ("properties", "expected_reason"),
    [
        ({"length": DraftLength.SHORTER}, NoDraftReason.NO_SHORTER_DRAFT),
        ({"length": DraftLength.LONGER}, NoDraftReason.NO_LONGER_DRAFT),
        ({"variant": 1}, NoDraftReason.NO_OTHER_EXAMPLE),
    ],
)
def test_only_possible_draft_cannot_be_varied(properties, expected_reason):
    current_draft = request_draft(SINGLE_EXAMPLE_QUESTION).text

    result = request_draft(SINGLE_EXAMPLE_QUESTION, current_draft=current_draft, **properties)

    assert result is expected_reason

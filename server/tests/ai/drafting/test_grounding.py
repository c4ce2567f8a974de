import pytest

from rolelane.ai.drafting.grounding import GroundingFault, find_grounding_fault
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.request import Draft
from tests.support.drafting import ENGINEER, JOB

EVIDENCE = (
    "Senior Software Engineer, Tidewater Labs, 2023–present",
    "Rebuilt the invoice service in Python, cutting errors by 40%",
    "Mentored 3 junior engineers",
    "Software Engineer, Bramble Books, 2020–2023",
)


def find_fault(text):
    return find_grounding_fault(Draft(text, EVIDENCE), ENGINEER, Posting(JOB))


@pytest.mark.parametrize(
    "text",
    [
        "At Tidewater Labs, my Python rebuild of the invoice service cut errors by 40 percent.",
        "Mentoring three junior engineers was part of my job.",
        "I'm applying for the Backend Engineer role at Halden Freight.",
    ],
)
def test_rewording_of_the_evidence_passes(text):
    assert find_fault(text) is None


@pytest.mark.parametrize(
    ("text", "expected_fault"),
    [
        ("I cut errors by 45%.", GroundingFault.NUMBER),
        ("I have 3 years of Python experience.", GroundingFault.NUMBER),
        ("I mentored dozens of engineers.", GroundingFault.NUMBER),
        ("I rebuilt the service in Rust.", GroundingFault.SKILL),
        ("I also know machine learning.", GroundingFault.SKILL),
        ("I rebuilt the service at Orchard Mobility.", GroundingFault.NAME),
        ("Oxbridge taught me to write services.", GroundingFault.NAME),
        ("I work as a Backend Engineer.", GroundingFault.NAME),
        ("At Bramble Books, I cut errors by 40%.", GroundingFault.WRONG_EMPLOYER),
        ("At Halden Freight, I rebuilt the invoice service.", GroundingFault.WRONG_EMPLOYER),
        ("I am a certified engineer.", GroundingFault.CREDENTIAL),
        ("I would like to join [company].", GroundingFault.PLACEHOLDER),
        ("I'm sorry, but I can't help with that.", GroundingFault.REFUSAL),
        ("I have no experience in freight.", GroundingFault.NEGATIVE_CLAIM),
        ("I have long admired Halden Freight.", GroundingFault.FEELING),
        ("More is at https://elsewhere.example/me.", GroundingFault.LINK),
    ],
)
def test_unsupported_claim_is_rejected(text, expected_fault):
    assert find_fault(text) is expected_fault

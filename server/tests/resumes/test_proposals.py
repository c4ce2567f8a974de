import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rolelane.ai.applicant import Applicant
from rolelane.ai.resume_parser.document import Document, Line, Style
from rolelane.ai.resume_parser.extraction.cleaning import clean_text
from rolelane.ai.resume_parser.parser import parse_document
from rolelane.profiles.schemas import MAX_SKILL_COUNT, ProfileInputSchema
from rolelane.resumes.proposals import build_proposal
from rolelane.resumes.schemas import ProposalSchema
from tests.support.resumes import RESUME_MARKUP, build_docx, build_pdf, upload_resume
from tests.support.users import COMPLETE_PROFILE

words = st.sampled_from([*RESUME_MARKUP.split(), *",:()|-–/@", "Name:", "Address:"]) | st.text()
cells = st.lists(words, min_size=1, max_size=6).map(" ".join).map(clean_text).filter(bool)
lines = st.builds(
    Line,
    cells=st.lists(cells, min_size=1, max_size=3).map(tuple),
    style=st.builds(Style, size=st.sampled_from([10, 14]), bold=st.booleans()),
    is_bullet=st.booleans(),
)


def save_proposal(client, proposal):
    return client.put("/profile", json={**client.get("/profile").json, **proposal})


@pytest.mark.parametrize("build_content", [build_pdf, build_docx])
def test_proposal_holds_exactly_what_the_resume_states(client, build_content):
    unstated_names = {"streetAddress", "postalCode", "links", "workAuth"}
    expected = {name: COMPLETE_PROFILE[name] for name in COMPLETE_PROFILE.keys() - unstated_names}

    assert upload_resume(client, build_content())["proposal"] == expected


def test_proposal_can_be_saved_as_the_profile(client):
    response = save_proposal(client, upload_resume(client)["proposal"])

    assert response.json["workItems"][0]["company"] == "Northwind Labs"


def test_values_that_the_profile_would_refuse_are_left_out():
    applicant = Applicant(
        first_name="A" * 201, email="ada@", links=("https://", "https://ada.example.com")
    )

    assert build_proposal(applicant) == {"links": ["https://ada.example.com"]}


def test_list_is_cut_to_the_profiles_limit():
    applicant = Applicant(skills=tuple(f"Skill {index}" for index in range(MAX_SKILL_COUNT + 1)))

    assert len(build_proposal(applicant)["skills"]) == MAX_SKILL_COUNT


@given(st.lists(lines, min_size=1, max_size=6))
def test_any_text_gives_a_valid_proposal(section_lines):
    document_lines = list(section_lines)
    for heading in ("Experience", "Education", "Skills"):
        document_lines += [Line((heading,), Style(size=16)), *section_lines]

    applicant = parse_document(Document(document_lines, hyperlinks=[], has_images=False))

    body = {**ProposalSchema().dump(build_proposal(applicant)), "version": 0}
    assert ProfileInputSchema().validate(body) == {}


@pytest.mark.parametrize("build_content", [build_pdf, build_docx])
@settings(max_examples=8)
@given(position=st.floats(0.1, 0.9), replacement=st.binary(min_size=1, max_size=20))
def test_corrupted_file_gives_a_valid_proposal_or_a_cause(
    client, build_content, position, replacement
):
    content = bytearray(build_content())
    offset = int(position * len(content))
    content[offset : offset + len(replacement)] = replacement

    body = upload_resume(client, bytes(content))

    assert body["parseError"] or save_proposal(client, body["proposal"]).status_code == 200

"""An AI service with fixed results, for tests of the code around it."""

import pytest

from rolelane.ai.applicant import Applicant
from rolelane.ai.drafting.request import Draft
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.ranking import RankedMatch
from rolelane.ai.service import AiService

FIXED_QUERIES = [SearchQuery("product designer"), SearchQuery("designer", remote=True)]
FIXED_MATCH_REASON = "Uses your Figma experience"
FIXED_DRAFT = Draft("I redesigned mobile checkout.", ("Redesigned mobile checkout",))
FIXED_APPLICANT = Applicant(
    first_name="Maya", last_name="Okafor", skills=("Figma",), resume_text="Maya Okafor\nFigma"
)


class FakeAiService(AiService):
    """Set `draft_result` to change the draft. `draft_calls` has each (request, sources) pair."""

    def __init__(self):
        super().__init__()
        self.draft_result = FIXED_DRAFT
        self.draft_calls = []

    def parse_resume(self, content, mime_type):
        return FIXED_APPLICANT

    def plan_queries(self, text, applicant):
        return FIXED_QUERIES

    def rank_matches(self, applicant, candidates, today):
        return [RankedMatch(candidate.job_id, FIXED_MATCH_REASON) for candidate in candidates]

    def draft_answer(self, request, sources):
        self.draft_calls.append((request, sources))
        return self.draft_result


@pytest.fixture
def fake_ai_service(override_collaborators):
    ai_service = FakeAiService()
    override_collaborators(ai_service=ai_service)
    return ai_service

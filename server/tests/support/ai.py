"""An AI service with fixed results, for tests of the code around it."""

import pytest

from rolelane.ai.applicant import Applicant
from rolelane.ai.drafting.request import Draft
from rolelane.ai.service import AiService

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

    def draft_answer(self, request, sources):
        self.draft_calls.append((request, sources))
        return self.draft_result


@pytest.fixture
def fake_ai_service(override_collaborators):
    ai_service = FakeAiService()
    override_collaborators(ai_service=ai_service)
    return ai_service

"""The AI operations that the rest of the server calls."""

from collections.abc import Sequence
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.drafting.drafter import draft_answer
from rolelane.ai.drafting.model_writer import ModelWriter
from rolelane.ai.drafting.request import Draft, DraftRequest, DraftSources, NoDraftReason
from rolelane.ai.query_planning import SearchQuery, plan_queries
from rolelane.ai.ranking import Candidate, RankedMatch, rank_matches
from rolelane.ai.resume_parser.parser import parse_resume
from rolelane.config import Settings


class AiService:
    """Takes and returns plain data."""

    def __init__(self, model_writer: ModelWriter | None = None) -> None:
        self._model_writer = model_writer

    def parse_resume(self, content: bytes, mime_type: str) -> Applicant:
        return parse_resume(content, mime_type)

    def plan_queries(self, text: str, applicant: Applicant) -> list[SearchQuery]:
        return plan_queries(text, applicant)

    def rank_matches(
        self, applicant: Applicant, candidates: Sequence[Candidate], today: date
    ) -> list[RankedMatch]:
        return rank_matches(applicant, candidates, today)

    def draft_answer(self, request: DraftRequest, sources: DraftSources) -> Draft | NoDraftReason:
        return draft_answer(request, sources, self._model_writer)


def create_ai_service(settings: Settings) -> AiService:
    if settings.model_server_url is None:
        return AiService()
    api_key = settings.model_server_api_key
    return AiService(
        ModelWriter(
            base_url=str(settings.model_server_url),
            model=settings.model_server_model,
            api_key=api_key.get_secret_value() if api_key else None,
            timeout_seconds=settings.model_server_timeout_seconds,
        )
    )

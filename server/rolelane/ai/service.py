"""The AI operations that the rest of the server calls."""

from rolelane.ai.drafting.request import Draft, DraftRequest, DraftSources, NoDraftReason
from rolelane.config import Settings


class AiService:
    """Takes and returns plain data."""

    def draft_answer(self, request: DraftRequest, sources: DraftSources) -> Draft | NoDraftReason:
        return NoDraftReason.UNRECOGNIZED


def create_ai_service(settings: Settings) -> AiService:
    return AiService()

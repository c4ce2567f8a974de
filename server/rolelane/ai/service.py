"""The AI operations that the rest of the server calls."""

from rolelane.config import Settings


class AiService:
    """Takes and returns plain data."""


def create_ai_service(settings: Settings) -> AiService:
    return AiService()

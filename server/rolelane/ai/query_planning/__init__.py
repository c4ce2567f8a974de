"""AI Mode: from one sentence to structured searches."""

from rolelane.ai.query_planning.planner import (
    MAX_KEYWORDS_LENGTH,
    MAX_QUERY_COUNT,
    plan_queries,
)
from rolelane.ai.query_planning.search_query import SearchQuery

__all__ = ["MAX_KEYWORDS_LENGTH", "MAX_QUERY_COUNT", "SearchQuery", "plan_queries"]

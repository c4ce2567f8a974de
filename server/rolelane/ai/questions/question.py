from dataclasses import dataclass
from enum import StrEnum, auto


class AnswerScope(StrEnum):
    """Where one answer holds. Members are in order from narrowest to widest."""

    JOB = auto()
    EMPLOYER = auto()
    COUNTRY = auto()
    GLOBAL = auto()


class AnswerType(StrEnum):
    YES_NO = auto()
    VALUE = auto()


def get_scope_width(scope: AnswerScope) -> int:
    return list(AnswerScope).index(scope)


def intersect_scopes(*scopes: AnswerScope) -> AnswerScope:
    """Return the widest scope that lies inside all of `scopes`."""
    # An employer hires in several countries, so neither of those scopes contains the other.
    if AnswerScope.EMPLOYER in scopes and AnswerScope.COUNTRY in scopes:
        return AnswerScope.JOB
    return min(scopes, key=get_scope_width)


@dataclass(frozen=True)
class Question:
    # A name from data/topics.toml.
    topic: str | None
    answer_type: AnswerType
    scope: AnswerScope
    # Equal for wordings that ask the same thing.
    canonical_form: str
    # True if AI must not draft the answer.
    user_only: bool
    # True if the label means nothing outside its form, such as "If yes, please explain".
    needs_context: bool

    @property
    def is_human_test(self) -> bool:
        return self.topic == "human_test"

    @property
    def is_reusable(self) -> bool:
        return not (self.needs_context or self.is_human_test)

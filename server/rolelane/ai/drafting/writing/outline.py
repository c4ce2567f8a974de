"""An answer as a list of parts, which can be rendered at several lengths."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum, auto
from itertools import groupby

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_position, format_title, format_workplace
from rolelane.ai.drafting.request import Draft


class Priority(IntEnum):
    """A shorter draft loses its NORMAL parts first. Only a longer one has EXTRA parts."""

    REQUIRED = auto()
    HIGH = auto()
    NORMAL = auto()
    EXTRA = auto()


@dataclass(frozen=True)
class Statement:
    """Finished text. `role` is the role that it names, which the next example can refer to."""

    text: str
    evidence: tuple[str, ...] = ()
    priority: Priority = Priority.REQUIRED
    paragraph: int = 0
    role: WorkEntry | None = None


@dataclass(frozen=True)
class Example:
    """An achievement. Without `lead_in`, its wording depends on the part before it.

    `preface` is a sentence that precedes it and makes no sense without it.
    """

    achievement: Achievement
    priority: Priority = Priority.REQUIRED
    paragraph: int = 0
    lead_in: str = ""
    preface: str = ""

    @property
    def role(self) -> WorkEntry | None:
        return self.achievement.role

    @property
    def evidence(self) -> tuple[str, ...]:
        line = self.achievement.line
        return (cite_role(self.role), line) if self.role else (line,)


Part = Statement | Example


def render_all_lengths(parts: Sequence[Part]) -> list[Draft]:
    """Return one draft for each number of optional parts, shortest first."""
    indexes = sorted(range(len(parts)), key=lambda index: parts[index].priority)
    required_count = sum(part.priority is Priority.REQUIRED for part in parts)
    return [
        render_parts([parts[index] for index in sorted(indexes[:count])])
        for count in range(max(required_count, 1), len(parts) + 1)
    ]


def render_default_length(parts: Sequence[Part]) -> Draft:
    return render_parts([part for part in parts if part.priority is not Priority.EXTRA])


def render_parts(parts: Sequence[Part]) -> Draft:
    paragraphs = []
    for _, group in groupby(enumerate(parts), key=lambda item: item[1].paragraph):
        paragraphs.append(" ".join(_write_part(part, parts[:index]) for index, part in group))
    evidence = dict.fromkeys(line for part in parts for line in part.evidence)
    return Draft("\n\n".join(paragraphs), tuple(evidence))


def _write_part(part: Part, earlier_parts: Sequence[Part]) -> str:
    if isinstance(part, Statement):
        return part.text
    clause = part.achievement.clause
    if part.lead_in:
        return finish_sentence(f"{part.lead_in} {clause.text}")
    if part.preface:
        return f"{part.preface} {_write_prefaced_example(part, earlier_parts)}"
    same_role_count = _count_preceding_examples(part, earlier_parts)
    if not same_role_count:
        return finish_sentence(f"{_choose_transition(part, earlier_parts)}, {clause.text}")
    continuations = (clause.additive_text, f"in addition, {clause.text}", clause.text)
    return finish_sentence(continuations[(same_role_count - 1) % len(continuations)])


def _write_prefaced_example(example: Example, earlier_parts: Sequence[Part]) -> str:
    """After a sentence about the vacancy, "in that role" would refer to the wrong job."""
    clause, role = example.achievement.clause, example.role
    if role is None or _count_preceding_examples(example, earlier_parts):
        return finish_sentence(clause.text)
    is_named = role.current and any(part.role == role for part in earlier_parts)
    transition = "in my current job" if is_named else format_workplace(role)
    return finish_sentence(f"{transition}, {clause.text}")


def _count_preceding_examples(example: Example, earlier_parts: Sequence[Part]) -> int:
    """Count the examples from the same role that come directly before `example`."""
    count = 0
    for part in reversed(earlier_parts):
        if not isinstance(part, Example) or part.role != example.role:
            break
        count += 1
    return count


def _choose_transition(example: Example, earlier_parts: Sequence[Part]) -> str:
    role = example.role
    if role is None:
        return "in one of my projects"
    named_roles = list(dict.fromkeys(part.role for part in earlier_parts if part.role))
    if not earlier_parts:
        return format_position(role)
    if earlier_parts[-1].role == role:
        follows_example = any(isinstance(part, Example) for part in earlier_parts)
        return "in the same role" if follows_example else "in that role"
    if not named_roles and role.current and format_workplace(role).startswith("at "):
        return f"in my current role {format_workplace(role)}"
    previous_part = earlier_parts[-1]
    if isinstance(previous_part, Example) and _is_earlier_role(previous_part.role, role):
        adverb = "more recently" if example.achievement.clause.is_past else "now"
        return f"{adverb}, {format_workplace(role)}"
    if named_roles == [role] and role.current:
        return "in my current role"
    if not named_roles or role in named_roles:
        return format_workplace(role)
    previous_role = named_roles[-1]
    is_same_employer = role.company == previous_role.company and role.title
    workplace = f"as {format_title(role.title)}" if is_same_employer else format_workplace(role)
    if _is_earlier_role(role, previous_role):
        return f"{'earlier' if len(named_roles) % 2 else 'before that'}, {workplace}"
    return workplace


def _is_earlier_role(role: WorkEntry | None, other: WorkEntry) -> bool:
    return bool(role and role.end and other.start and role.end <= other.start)

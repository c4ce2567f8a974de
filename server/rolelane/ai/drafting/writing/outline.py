"""An answer as a list of parts, which can be rendered at several lengths."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import IntEnum, auto

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.grammar.clauses import Clause
from rolelane.ai.drafting.grammar.sentences import finish_sentence, split_sentences
from rolelane.ai.drafting.names import cite_role, format_position, format_title, format_workplace
from rolelane.ai.drafting.request import Draft

ADDITIVE_PATTERN = re.compile(r"\b(I|have|am|was|responsibilities) also\b")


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
class Ending:
    """A sentence for the end of a resume line. `action` is the rest of that line."""

    action: Clause
    text: str


@dataclass(frozen=True)
class Example:
    """An achievement. Its wording depends on the parts before it.

    `link` precedes the workplace, as in "I've done related work (at Quill, where I…)". `preface`
    and `ending` are the sentences before and after it, which make no sense without it.
    """

    achievement: Achievement
    priority: Priority = Priority.REQUIRED
    paragraph: int = 0
    link: str = ""
    preface: Statement | None = None
    ending: Ending | None = None

    @property
    def role(self) -> WorkEntry | None:
        return self.achievement.role

    @property
    def evidence(self) -> tuple[str, ...]:
        preface_evidence = self.preface.evidence if self.preface else ()
        role_evidence = (cite_role(self.role),) if self.role else ()
        return (*preface_evidence, *role_evidence, self.achievement.line)


Part = Statement | Example


def render_all_lengths(parts: Sequence[Part]) -> list[Draft]:
    """Return a condensed draft, then one for each number of optional parts."""
    indexes = sorted(range(len(parts)), key=lambda index: parts[index].priority)
    required_count = sum(part.priority is Priority.REQUIRED for part in parts)
    selections = [
        [parts[index] for index in sorted(indexes[:count])]
        for count in range(max(required_count, 1), len(parts) + 1)
    ]
    return [render_parts(items) for items in ([*map(_condense_part, selections[0])], *selections)]


def render_default_length(parts: Sequence[Part]) -> Draft:
    return render_parts([part for part in parts if part.priority is not Priority.EXTRA])


def render_parts(parts: Sequence[Part]) -> Draft:
    text = ""
    for index, part in enumerate(parts):
        if index:
            text += " " if part.paragraph == parts[index - 1].paragraph else "\n\n"
        if isinstance(part, Statement):
            text += part.text
        else:
            sentence = finish_sentence(_write_example(part, parts[:index], text))
            preface = part.preface.text if part.preface else ""
            ending = part.ending.text if part.ending else ""
            text += " ".join(filter(None, (preface, sentence, ending)))
    return Draft(text, tuple(dict.fromkeys(line for part in parts for line in part.evidence)))


def _condense_part(part: Part) -> Part:
    """Return an example as one sentence."""
    if isinstance(part, Statement):
        return part
    return replace(
        part,
        preface=None,
        ending=None,
        link="I'd bring my experience" if part.preface else part.link,
    )


def _write_example(example: Example, earlier_parts: Sequence[Part], earlier_text: str) -> str:
    role = example.role
    clause = example.ending.action if example.ending else example.achievement.clause
    if example.link:
        workplace = _name_workplace(example, earlier_parts, earlier_text)
        return f"{example.link} {workplace}, where {clause.text}"
    last_sentences = " ".join(split_sentences(earlier_text)[-2:])
    follows_addition = bool(ADDITIVE_PATTERN.search(last_sentences))
    if _continues_role(example, earlier_parts) and not example.preface:
        if not follows_addition:
            return clause.additive_text
        return clause.text if "In addition" in last_sentences else f"in addition, {clause.text}"
    is_second_example = any(
        isinstance(part, Example) and part.role == role for part in earlier_parts
    )
    if role is None or not (example.preface or is_second_example):
        return f"{_choose_transition(example, earlier_parts)}, {clause.text}"
    workplace = _name_workplace(example, earlier_parts, earlier_text)
    is_addition = not (example.preface or follows_addition)
    return f"{workplace}, {clause.additive_text if is_addition else clause.text}"


def _name_workplace(example: Example, earlier_parts: Sequence[Part], earlier_text: str) -> str:
    """After a sentence about the vacancy, "in that role" would refer to the wrong job."""
    role = example.role
    if role is None:
        return "on one of my projects"
    if not (earlier_parts or example.preface):
        return format_position(role)
    is_named = any(part.role == role for part in earlier_parts)
    is_repetitive = "my current role" in earlier_text or " in " in example.link
    return (
        "in my current role"
        if role.current and is_named and not is_repetitive
        else format_workplace(role)
    )


def _continues_role(example: Example, earlier_parts: Sequence[Part]) -> bool:
    """Return whether an example of the same role and paragraph directly precedes `example`."""
    return any(
        isinstance(part, Example)
        and (part.role, part.paragraph) == (example.role, example.paragraph)
        for part in earlier_parts[-1:]
    )


def _choose_transition(example: Example, earlier_parts: Sequence[Part]) -> str:
    role = example.role
    if role is None:
        return "in one of my projects"
    named_roles = list(dict.fromkeys(part.role for part in earlier_parts if part.role))
    if not earlier_parts:
        return format_position(role)
    if earlier_parts[-1].role == role:
        if earlier_parts[-1].paragraph == example.paragraph:
            return "in that role"
        return "in my current role" if role.current else format_workplace(role)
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
    workplace = (
        f"as {format_title(role.title)} there" if is_same_employer else format_workplace(role)
    )
    if _is_earlier_role(role, previous_role):
        return f"{'earlier' if len(named_roles) % 2 else 'before that'}, {workplace}"
    return workplace


def _is_earlier_role(role: WorkEntry | None, other: WorkEntry) -> bool:
    return bool(role and role.end and other.start and role.end <= other.start)

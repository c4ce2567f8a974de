"""Reads what a sentence says about its jobs besides their titles, levels and locations."""

from collections.abc import Sequence
from itertools import groupby, pairwise, product, takewhile

from rolelane.ai.keywords import parse_keywords
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.query_planning.spans import are_alternatives, find_spans, has_kind, join_text
from rolelane.ai.vocabulary.industries import find_named_industry
from rolelane.ai.vocabulary.roles import (
    get_title_role,
    load_head_nouns,
    load_roles,
    load_specialty_words,
)
from rolelane.ai.vocabulary.skills import find_skills
from rolelane.ai.vocabulary.specialties import find_specialties
from rolelane.ai.vocabulary.work_terms import get_work_term_group

MAX_OPTION_COUNT = 3


def list_descriptions(title: str, phrases: Sequence[Phrase]) -> list[str]:
    """Return alternative keywords for `title`. `phrases` are those outside every title."""
    variants = dict.fromkeys([tuple(phrases), tuple(_remove_preferences(phrases))])
    return [text for variant in variants for text in _combine_options(title, variant)]


def _remove_preferences(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Drop "ideally in a hospital" and "nights preferred"."""
    required_phrases: list[Phrase] = []
    for _, group in groupby(phrases, key=lambda phrase: phrase.kind is PhraseKind.BOUNDARY):
        clause = list(group)
        if clause[-1].kind is not PhraseKind.PREFERENCE:
            required_phrases += takewhile(
                lambda item: item.kind is not PhraseKind.PREFERENCE, clause
            )
    return required_phrases


def _combine_options(title: str, phrases: Sequence[Phrase]) -> list[str]:
    modifiers = _list_modifiers(title, phrases)
    titles = [f"{modifier} {title.lower()}" for modifier in modifiers] or [title]
    phrases = [item for item in phrases if not any(item.text in text for text in modifiers)]
    options = product(
        _list_industry_options(phrases, prefix="in " if title else ""),
        _list_skill_options(title, phrases),
        _list_employer_options(phrases),
        _list_work_term_options(phrases),
        titles[:MAX_OPTION_COUNT],
    )
    return [
        " ".join(
            filter(
                None,
                [
                    work_terms,
                    described_title.lower() if work_terms else described_title,
                    industry,
                    skills,
                    employer,
                ],
            )
        )
        for industry, skills, employer, work_terms, described_title in options
    ]


def _list_modifiers(title: str, phrases: Sequence[Phrase]) -> list[str]:
    """Return the "ICU" of "nurse in the ICU", and the "retail" of "manager in retail"."""
    spans = find_spans(phrases) if title else []
    modifier_spans = [span for span in spans if _is_modifier(title, phrases, span)]
    # In "nurse, ICU or recovery", the second alternative must not be filtered out.
    has_other_alternative = any(
        are_alternatives(phrases, span, other)
        for span, other in product(modifier_spans, spans)
        if other not in modifier_spans
    )
    return [] if has_other_alternative else [join_text(phrases, span) for span in modifier_spans]


def _is_modifier(title: str, phrases: Sequence[Phrase], span: range) -> bool:
    text = join_text(phrases, span)
    # "Developer with Go and Docker" keeps its skills together.
    if find_specialties("", find_skills(text)):
        return False
    return (
        (title in load_head_nouns() and has_kind(phrases, span, PhraseKind.ROLE, PhraseKind.FIELD))
        or get_title_role(f"{text} {title}") not in (None, get_title_role(title))
        or (text in load_specialty_words() and get_title_role(f"{text} {title}") is not None)
        or parse_keywords(f"{text} {title}").branches > parse_keywords(title).branches
    )


def _list_industry_options(phrases: Sequence[Phrase], prefix: str) -> list[str]:
    texts_by_industry: dict[str, str] = {}
    for phrase in phrases:
        industry = find_named_industry(phrase.text)
        if industry and phrase.kind is not PhraseKind.FILLER:
            texts_by_industry.setdefault(industry, phrase.text)
    return [prefix + text for text in texts_by_industry.values()][:MAX_OPTION_COUNT] or [""]


def _list_skill_options(title: str, phrases: Sequence[Phrase]) -> list[str]:
    """A software job needs one of the named technologies. Other skills only rank jobs."""
    skills = [
        phrase
        for phrase in dict.fromkeys(phrases)
        if phrase.kind in (PhraseKind.SKILL, PhraseKind.ROLE) and find_skills(phrase.text)
    ][:MAX_OPTION_COUNT]
    if not skills:
        return [""]
    has_alternatives = _has_or_between(phrases, skills[0], skills[-1])
    groups = [[skill] for skill in skills] if has_alternatives else [skills]
    keywords = parse_keywords(title)
    is_software = any(load_roles()[role].family == "software" for role in keywords.roles)
    technologies = [[item] for item in skills if find_specialties("", find_skills(item.text))]
    needs_technology = is_software and not find_specialties("", find_skills(title))
    groups += technologies if needs_technology and technologies else [[]]
    texts = (_join_list([phrase.text for phrase in group]) for group in groups)
    return [f"with {text}" if text else "" for text in dict.fromkeys(texts)]


def _join_list(texts: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(texts[:-1]), *texts[-1:]]))


def _list_employer_options(phrases: Sequence[Phrase]) -> list[str]:
    options = [
        " ".join(["at", *(phrase.text.capitalize() for phrase in group)])
        for kind, group in groupby(phrases, key=lambda phrase: phrase.kind)
        if kind is PhraseKind.EMPLOYER
    ]
    return options[:MAX_OPTION_COUNT] or [""]


def _list_work_term_options(phrases: Sequence[Phrase]) -> list[str]:
    """Return "contract night" and "contract weekend" for "contract, nights and weekends"."""
    terms = [item for item in phrases if item.kind is PhraseKind.WORK_TERM][:MAX_OPTION_COUNT]
    groups = [[term.value] for term in terms[:1]]
    for previous, term in pairwise(terms):
        is_same_kind = get_work_term_group(previous.value) == get_work_term_group(term.value)
        if is_same_kind or _has_or_between(phrases, previous, term):
            groups[-1].append(term.value)
        else:
            groups.append([term.value])
    options = [" ".join(option) for option in product(*groups)]
    # Few part-time postings state their shifts.
    return [*options, "part time"] if ["part time"] in groups else options


def _has_or_between(phrases: Sequence[Phrase], first: Phrase, last: Phrase) -> bool:
    return any(item.text == "or" for item in phrases[phrases.index(first) : phrases.index(last)])

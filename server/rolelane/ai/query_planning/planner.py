"""Turns one sentence into structured searches."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import chain, groupby, product, zip_longest

from rolelane.ai.applicant import Applicant
from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.keywords import parse_keywords
from rolelane.ai.levels import Level, find_title_level
from rolelane.ai.query_planning.locations import find_location_options
from rolelane.ai.query_planning.phrases import DATA_FILE, Phrase, PhraseKind, is_tolerated
from rolelane.ai.query_planning.scanning import scan_sentence
from rolelane.ai.query_planning.search_query import SearchQuery
from rolelane.ai.query_planning.subjects import Subject, find_subjects, remove_background
from rolelane.ai.ranking import suggest_roles
from rolelane.ai.vocabulary import find_skills
from rolelane.ai.vocabulary.roles import (
    find_named_roles,
    list_narrower_roles,
    load_roles,
    load_title_matcher,
    tokenize_title,
)

PEER_ROLES_FILE = "query_planning/peer_roles.toml"
MAX_QUERY_COUNT = 5
MAX_RELATED_ROLE_COUNT = 2
MAX_TERM_COUNT = 3
MAX_KEYWORDS_LENGTH = 500
MAX_ABBREVIATION_LENGTH = 4
ANY_JOB_PHRASES = ("any", "anything", "anything but", "whatever", "job")
ANY_JOB_KINDS = (PhraseKind.QUALIFIER, PhraseKind.WORK_TERM, PhraseKind.EMPLOYER)
CANONICAL_KINDS = (PhraseKind.LEVEL, PhraseKind.PLACE, PhraseKind.WORK_TERM)
LOCATION_MODE_KINDS = (PhraseKind.REMOTE, PhraseKind.ON_SITE, PhraseKind.NEARBY)


def plan_queries(text: str, applicant: Applicant) -> list[SearchQuery]:
    """Return 1 to `MAX_QUERY_COUNT` searches: those that `text` states, then broader ones."""
    phrases = remove_background(scan_sentence(text))
    subjects = find_subjects(phrases) or _choose_default_subjects(phrases, applicant)
    free_phrases = [
        phrase
        for index, phrase in enumerate(phrases)
        if not phrase.negated and not any(item.start <= index < item.end for item in subjects)
        if not is_tolerated(phrases, index)
    ]
    qualifiers = _list_qualifiers(free_phrases)
    exclusions = _list_exclusions(phrases)
    stated_groups, broader_queries, related_queries = [], [], []
    for subject in subjects:
        title = _expand_abbreviation(subject.title)
        optional_words = [*qualifiers, *subject.optional_words][:MAX_TERM_COUNT]
        if load_title_matcher().get_value(tokenize_title(" ".join([*optional_words, title]))):
            # "Project manager in construction" names another role than "project manager".
            title, optional_words = " ".join([*optional_words, title]), []
        related_roles = (
            _list_related_roles(title) if len(subjects) == 1 and not optional_words else []
        )
        stated_queries = []
        for level, (location, remote), terms, work_term in product(
            _find_levels(phrases, subject, subjects),
            find_location_options(phrases, subject, subjects, applicant),
            _list_term_options(free_phrases),
            _list_work_term_options(free_phrases),
        ):
            query = SearchQuery(" ".join([*terms, *exclusions]), level, location, remote)
            stated_queries.append(_prepend_words(query, work_term, *optional_words, title))
            broader_queries += [_prepend_words(query, work_term, title)] if title else []
            related_queries += [_prepend_words(query, work_term, role) for role in related_roles]
        stated_groups.append(stated_queries)
    # Subjects take turns, so that the limit drops no subject.
    queries = chain(*zip_longest(*stated_groups), broader_queries, related_queries)
    return list(dict.fromkeys(query for query in queries if query))[:MAX_QUERY_COUNT]


def _prepend_words(query: SearchQuery, *words: str) -> SearchQuery:
    first_word, *other_words = [word for word in words if word] or [""]
    keywords = " ".join([first_word, *map(str.lower, other_words), query.keywords]).strip()
    return replace(query, keywords=keywords[:MAX_KEYWORDS_LENGTH])


def _select_texts(phrases: Sequence[Phrase], *kinds: PhraseKind) -> list[str]:
    return list(dict.fromkeys(phrase.text for phrase in phrases if phrase.kind in kinds))


def _list_qualifiers(free_phrases: Sequence[Phrase]) -> list[str]:
    """A role that is no subject counts if it is also a skill, as "machine learning" is."""
    texts = _select_texts(free_phrases, PhraseKind.QUALIFIER, PhraseKind.SECTOR)
    texts += filter(find_skills, _select_texts(free_phrases, PhraseKind.ROLE))
    return [text.removeprefix("with ") for text in texts]


def _choose_default_subjects(phrases: Sequence[Phrase], applicant: Applicant) -> list[Subject]:
    """A sentence that names no job means the applicant's own roles, unless it asks for any."""
    asks_for_any = any(
        phrase.text in ANY_JOB_PHRASES or phrase.kind in ANY_JOB_KINDS for phrase in phrases
    )
    asks_for_own = bool(_select_texts(phrases, PhraseKind.OWN_ROLE))
    roles = suggest_roles(applicant) if asks_for_own or not asks_for_any else []
    return [Subject(title, 0, 0) for title in roles or [""]]


def _list_term_options(free_phrases: Sequence[Phrase]) -> list[list[str]]:
    """Return alternative lists of required words: "with Go or Rust" gives two."""
    skill_options = [
        ["with", " and ".join(phrase.text for phrase in skills)] if skills else []
        for skills in _group_alternatives(free_phrases, PhraseKind.SKILL)
    ]
    employer_options = [
        ["at", *(phrase.text.capitalize() for phrase in group)]
        for kind, group in groupby(free_phrases, key=lambda phrase: phrase.kind)
        if kind is PhraseKind.EMPLOYER
    ]
    pairs = product(skill_options, employer_options[:MAX_QUERY_COUNT] or [[]])
    return [[*skills, *employer] for skills, employer in pairs]


def _list_work_term_options(free_phrases: Sequence[Phrase]) -> list[str]:
    groups = _group_alternatives(free_phrases, PhraseKind.WORK_TERM)
    return [" ".join(phrase.value for phrase in group) for group in groups]


def _group_alternatives(phrases: Sequence[Phrase], kind: PhraseKind) -> list[list[Phrase]]:
    """Return the phrases of `kind` as one group or, if "or" is between them, as one group each."""
    selected = list(dict.fromkeys(item for item in phrases if item.kind is kind))[:MAX_TERM_COUNT]
    between = phrases[phrases.index(selected[0]) : phrases.index(selected[-1])] if selected else []
    has_alternatives = any(phrase.text == "or" for phrase in between)
    return [[phrase] for phrase in selected] if has_alternatives else [selected]


def _list_exclusions(phrases: Sequence[Phrase]) -> list[str]:
    negated_words = load_data_file(DATA_FILE)["negated_words"]
    texts = [
        phrase.value.split(",")[0] if phrase.kind in CANONICAL_KINDS else phrase.text
        for phrase in phrases
        if phrase.negated and phrase.kind not in LOCATION_MODE_KINDS
    ]
    texts = [negated_words.get(text, text) for text in texts]
    return [f'-"{text}"' if " " in text else f"-{text}" for text in dict.fromkeys(texts)]


def _find_levels(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject]
) -> Sequence[Level | None]:
    """Return the levels just before `subject`, or else those that apply to every subject."""

    def list_levels(selected_phrases: Sequence[Phrase]) -> list[Level]:
        stated = [item for item in selected_phrases if item.kind is PhraseKind.LEVEL]
        return list(dict.fromkeys(Level(item.value) for item in stated if not item.negated))

    previous_end = max((item.end for item in subjects if item.end <= subject.start), default=0)
    shared_phrases = [*phrases[: subjects[0].start], *phrases[subjects[-1].end :]]
    return (
        list_levels(phrases[previous_end : subject.start])
        or list_levels(shared_phrases)
        or [find_title_level(subject.title)]
    )


def _expand_abbreviation(title: str) -> str:
    role = load_title_matcher().get_value(tokenize_title(title))
    is_abbreviation = len(title) <= MAX_ABBREVIATION_LENGTH
    if not role or not is_abbreviation:
        return title
    # "CFO" and "SEO" are narrower than their roles.
    is_narrower = find_title_level(title) or parse_keywords(title).terms
    return title.upper() if is_narrower else role.lower()


def _list_related_roles(title: str) -> list[str]:
    """Return the peers of a plain role, except narrower roles, which its own search finds."""
    keywords = parse_keywords(title)
    if (
        not keywords.roles
        or keywords.terms
        or not find_named_roles(title)
        or find_title_level(title)
    ):
        return []
    role = load_roles()[keywords.roles[0]]
    groups = map(split_list, load_data_file(PEER_ROLES_FILE)["groups"])
    peers = {name for group in groups if role.name in group for name in group}
    peers.difference_update(list_narrower_roles(role.name))
    return [name for name in role.related if name in peers][:MAX_RELATED_ROLE_COUNT]

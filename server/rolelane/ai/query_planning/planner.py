"""Turns one sentence into structured searches."""

from collections.abc import Sequence
from itertools import chain, product, zip_longest

from rolelane.ai.applicant import Applicant
from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.keywords import parse_keywords
from rolelane.ai.levels import Level, find_position_level, find_title_level, is_flat_role
from rolelane.ai.query_planning.background import resolve_background
from rolelane.ai.query_planning.descriptions import list_descriptions
from rolelane.ai.query_planning.exclusions import is_excluded, list_exclusions
from rolelane.ai.query_planning.implied_roles import list_peer_roles
from rolelane.ai.query_planning.locations import find_location_options
from rolelane.ai.query_planning.phrases import DATA_FILE, Phrase, PhraseKind, is_tolerated
from rolelane.ai.query_planning.scanning import scan_sentence
from rolelane.ai.query_planning.search_query import SearchQuery
from rolelane.ai.query_planning.subjects import Subject, find_subjects
from rolelane.ai.ranking import find_home, suggest_roles
from rolelane.ai.vocabulary.roles import MANAGER_NOUNS, get_title_role
from rolelane.ai.vocabulary.sectors import STARTER_SECTOR

MAX_QUERY_COUNT = 5
MAX_KEYWORDS_LENGTH = 500
MAX_ABBREVIATION_LENGTH = 4
JUNIOR = Phrase(PhraseKind.LEVEL, Level.JUNIOR, Level.JUNIOR)
ANY_JOB_PHRASES = ("any", "anything", "anything but", "whatever", "job")
ANY_JOB_KINDS = (PhraseKind.INDUSTRY, PhraseKind.WORK_TERM, PhraseKind.EMPLOYER)


def plan_queries(text: str, applicant: Applicant) -> list[SearchQuery]:
    """Return 1 to `MAX_QUERY_COUNT` searches: those that `text` states, then peer roles."""
    home = find_home(applicant)
    country = home.country if home else ""
    phrases = resolve_background(scan_sentence(text, country))
    subjects = find_subjects(phrases, country) or _choose_default_subjects(phrases, applicant)
    subjects = [item for item in subjects if not is_excluded(phrases, item.title)] or subjects
    if subjects[0].title:
        # Few postings for an occupation's first step have "trainee" in their title.
        phrases = [JUNIOR if phrase.value == "trainee" else phrase for phrase in phrases]

    def build_queries(subject: Subject, title: str) -> list[SearchQuery]:
        free_phrases = _list_free_phrases(phrases, subject, subjects)
        exclusions = list_exclusions(phrases, title)
        return [
            SearchQuery(_join_keywords(description, exclusions), level, location, remote)
            for description, level, (location, remote) in product(
                list_descriptions(title, free_phrases)[:MAX_QUERY_COUNT],
                _find_levels(phrases, subject, subjects),
                find_location_options(phrases, subject, subjects, applicant),
            )
        ]

    stated_groups = [
        build_queries(subject, _expand_abbreviation(subject.title))
        for subject in subjects[:MAX_QUERY_COUNT]
    ]
    peer_roles = _list_peers(subjects[0].title, stated_groups[0][0]) if len(subjects) == 1 else []
    peer_groups = [build_queries(subjects[0], role) for role in peer_roles]
    # Subjects take turns, so that the limit drops no subject.
    queries = chain(*zip_longest(*stated_groups), *zip_longest(*peer_groups))
    return list({query.label: query for query in queries if query}.values())[:MAX_QUERY_COUNT]


def _join_keywords(description: str, exclusions: Sequence[str]) -> str:
    return " ".join([description, *exclusions]).strip()[:MAX_KEYWORDS_LENGTH]


def _list_free_phrases(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject]
) -> list[Phrase]:
    """Return `phrases` with a boundary in place of each that does not describe `subject`."""
    # In "GP or locum doctor", "locum" belongs to the second job only.
    foreign_indexes = [
        other.start - 1
        for other in subjects
        if other.start not in (subject.start, subjects[0].start)
    ]

    def is_free(index: int) -> bool:
        is_title = index in foreign_indexes or any(
            item.start <= index < item.end for item in subjects
        )
        return not (is_title or phrases[index].negated or is_tolerated(phrases, index))

    boundary = Phrase(PhraseKind.BOUNDARY, ",")
    return [phrase if is_free(index) else boundary for index, phrase in enumerate(phrases)]


def _choose_default_subjects(phrases: Sequence[Phrase], applicant: Applicant) -> list[Subject]:
    """A sentence that names no job means the applicant's own roles, unless it asks for any."""
    beginner_phrases = split_list(load_data_file(DATA_FILE)["beginner_phrases"])
    if any(
        phrase.text in beginner_phrases or (phrase.negated and phrase.kind is PhraseKind.EDUCATION)
        for phrase in phrases
    ):
        return [Subject(STARTER_SECTOR, 0, 0)]
    asks_for_any = any(
        phrase.text in ANY_JOB_PHRASES or phrase.kind in ANY_JOB_KINDS for phrase in phrases
    )
    asks_for_own = any(phrase.kind is PhraseKind.OWN_ROLE for phrase in phrases)
    roles = suggest_roles(applicant) if asks_for_own or not asks_for_any else []
    return [Subject(title, 0, 0) for title in roles or [""]]


def _find_levels(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject]
) -> Sequence[Level | None]:
    """Return the levels just before `subject`, or else those that apply to every subject."""

    def list_levels(selected_phrases: Sequence[Phrase]) -> list[Level]:
        stated = [item for item in selected_phrases if item.kind is PhraseKind.LEVEL]
        return list(dict.fromkeys(Level(item.value) for item in stated if not item.negated))

    if find_title_level(subject.title) is Level.EXECUTIVE:
        return [Level.EXECUTIVE]
    previous_end = max((item.end for item in subjects if item.end <= subject.start), default=0)
    shared_phrases = [*phrases[: subjects[0].start], *phrases[subjects[-1].end :]]
    levels = list_levels(phrases[previous_end : subject.start]) or list_levels(shared_phrases)
    role = get_title_role(subject.title) or ""
    if is_flat_role(role):
        # The "C-suite" of an executive assistant is somebody else's level.
        levels = [level for level in levels if level is not Level.EXECUTIVE]
    # A "Lead Cook" has another level than a "Lead Engineer".
    lead_level = find_position_level(f"lead {subject.title}", role)
    return [lead_level if level is Level.LEAD else level for level in levels] or [None]


def _expand_abbreviation(title: str) -> str:
    role = get_title_role(title)
    if not role or len(title) > MAX_ABBREVIATION_LENGTH:
        return title
    # "CFO" and "RMN" are narrower than their roles.
    keywords = parse_keywords(title)
    is_narrower = find_title_level(title) or keywords.terms or keywords.branches
    return title.upper() if is_narrower else role.lower()


def _list_peers(title: str, query: SearchQuery) -> list[str]:
    """A title that is narrower than its role, such as "head chef", has no peers."""
    role = get_title_role(title)
    has_rank = find_title_level(title) or title.endswith(MANAGER_NOUNS)
    is_plain = parse_keywords(query.keywords).roles == (role,) and not has_rank
    return list_peer_roles(role) if role and is_plain else []

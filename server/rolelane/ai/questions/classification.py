"""Reduces a question to a topic, an answer type, a predicate and qualifiers.

Every word that the topic does not account for is a qualifier, and two questions are the same only
if their qualifiers are. So an unknown word prevents reuse; it cannot cause a wrong one.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

from rolelane.ai.questions.employers import (
    find_employer_indexes,
    find_possible_names,
    find_unknown_employers,
    has_employer_name,
)
from rolelane.ai.questions.positions import (
    find_occupation_prepositions,
    find_qualifier_nouns,
    find_qualifier_prepositions,
)
from rolelane.ai.questions.predicates import detect_predicate
from rolelane.ai.questions.qualifiers import build_qualifiers
from rolelane.ai.questions.question import AnswerScope, AnswerType, Question, intersect_scopes
from rolelane.ai.questions.sentences import LabelParts, detect_answer_type, split_label
from rolelane.ai.questions.vocabulary import (
    GroupIndexes,
    Topic,
    detect_language,
    find_groups,
    load_slot_terms,
    load_topics,
    merge_groups,
    split_words,
)

QUESTION_CACHE_SIZE = 4_096
NO_TOPIC = Topic(name=None, equal_predicates=frozenset({"fact"}))
PRESENT_FACT_PREDICATES = frozenset({"fact", "state", "possession"})
SCOPES_BY_GROUP = {
    "job": AnswerScope.JOB,
    "job_detail": AnswerScope.JOB,
    "employer": AnswerScope.EMPLOYER,
    "employer_name": AnswerScope.EMPLOYER,
    "consent": AnswerScope.EMPLOYER,
    "job_country": AnswerScope.COUNTRY,
}


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    tokens: list[str]
    groups: GroupIndexes
    # The tokens that are neither stop words nor accounted for by `topic`.
    qualifier_indexes: set[int]

    @property
    def qualifiers(self) -> list[str]:
        return build_qualifiers(self.tokens, self.qualifier_indexes)


def classify_question(text: str, employer: str | None = None) -> Question:
    """Classify the label `text` of a form of `employer`, which is None if there is no job."""
    named_employer = employer if employer and has_employer_name(text, employer) else None
    question = _classify_label(text, named_employer)
    if employer is None and question.scope in (AnswerScope.JOB, AnswerScope.EMPLOYER):
        # Without a job, nothing shows that two wordings are about the same employer.
        return replace(question, canonical_form=" ".join(["wording", *split_words(text)]))
    return question


@lru_cache(maxsize=QUESTION_CACHE_SIZE)
def _classify_label(text: str, employer: str | None) -> Question:
    parts = split_label(text)
    match = _match_label(parts, employer)
    answer_type = _select_answer_type(parts, match)
    needs_context = _needs_context(match)
    terms = [
        answer_type,
        *_list_predicate_terms(parts, match.topic, answer_type),
        *match.qualifiers,
    ]
    return Question(
        topic=match.topic.name,
        answer_type=answer_type,
        scope=_select_scope(match),
        canonical_form=" ".join([match.topic.name or "", *terms]),
        user_only=match.topic.user_only or needs_context,
        needs_context=needs_context,
    )


def _match_label(parts: LabelParts, employer: str | None) -> TopicMatch:
    """The prompts decide the topic. Remarks decide it only if the prompts have none."""
    prompt_match = _match_topic(parts.prompts, load_topics(), employer)
    if not parts.remarks:
        return prompt_match
    topic = prompt_match.topic
    label_match = _match_topic(parts.prompts + parts.remarks, load_topics(), employer)
    depends_on_remarks = topic is NO_TOPIC or prompt_match.groups["reference_word"]
    if depends_on_remarks or label_match.groups["human_test"]:
        return label_match
    # A qualifier other than a unit may refer to a remark.
    is_plain = load_slot_terms().issuperset(prompt_match.qualifiers)
    remarks = _list_significant_remarks(parts, topic) if is_plain else parts.remarks
    return _match_topic(parts.prompts + remarks, [topic], employer)


def _list_significant_remarks(parts: LabelParts, topic: Topic) -> list[str]:
    def is_significant(remark: str) -> bool:
        is_ignored = topic.ignores_remarks or (topic.ignores_preamble and remark in parts.preamble)
        groups = _find_label_groups(remark, split_words(remark), None)
        return not is_ignored or bool(merge_groups(groups, topic.remark_conditions))

    return list(filter(is_significant, parts.remarks))


def _match_topic(sentences: list[str], topics: Sequence[Topic], employer: str | None) -> TopicMatch:
    text = " ".join(sentences)
    tokens = split_words(text)
    groups = _find_label_groups(text, tokens, employer)
    compound_indexes = groups["compound"]
    group_names = {name for name, indexes in groups.items() if indexes - compound_indexes}
    topic, pattern = _find_topic(topics, group_names)
    topic_indexes = merge_groups(groups, [*pattern, *topic.ignored_groups, "request"])
    stop_words = detect_language(tokens).stop_words
    content_indexes = {index for index, token in enumerate(tokens) if token not in stop_words}
    content_indexes |= groups["reference_word"] | compound_indexes
    kept_indexes = merge_groups(groups, topic.kept_groups) | compound_indexes
    ignored_indexes = topic_indexes - kept_indexes
    qualifier_indexes = content_indexes - ignored_indexes
    if qualifier_indexes <= merge_groups(groups, topic.groups_ignored_alone):
        return TopicMatch(topic, tokens, groups, set())
    if topic.has_free_subject:
        qualifier_indexes |= find_qualifier_nouns(groups, qualifier_indexes - groups["at_least"])
    qualifier_indexes |= find_qualifier_prepositions(groups, qualifier_indexes) - ignored_indexes
    return TopicMatch(topic, tokens, groups, qualifier_indexes)


def _find_label_groups(text: str, tokens: list[str], employer: str | None) -> GroupIndexes:
    groups = find_groups(tokens)
    # In "willing to share a room", "share" is what is asked about.
    groups["request"] -= {index + 1 for index in groups["willing"] if tokens[index] == "to"}
    # The "us" of "tell us" does not make a question one about the employer.
    groups["employer"] -= groups["request"]
    if employer:
        groups["employer"] |= find_employer_indexes(tokens, employer)
    names = find_unknown_employers(text)
    groups["employer_name"] = {index for index, token in enumerate(tokens) if token in names}
    possible_names = find_possible_names(text)
    groups["proper_name"] = {index for index, token in enumerate(tokens) if token in possible_names}
    groups["number"] = {index for index, token in enumerate(tokens) if token[0].isdigit()}
    groups["as_occupation"] = find_occupation_prepositions("as", tokens, groups)
    groups["with_occupation"] = find_occupation_prepositions("with", tokens, groups)
    return groups


def _find_topic(topics: Sequence[Topic], group_names: set[str]) -> tuple[Topic, frozenset[str]]:
    for topic in topics:
        for pattern in topic.patterns:
            if pattern <= group_names and topic.excluded_groups.isdisjoint(group_names):
                return topic, pattern
    return NO_TOPIC, frozenset()


def _select_scope(match: TopicMatch) -> AnswerScope:
    referenced_scopes = [
        scope
        for group, scope in SCOPES_BY_GROUP.items()
        if match.groups[group] & match.qualifier_indexes
    ]
    return intersect_scopes(match.topic.scope, *referenced_scopes)


def _select_answer_type(parts: LabelParts, match: TopicMatch) -> AnswerType:
    if match.topic.ignores_answer_type and not match.qualifiers:
        return match.topic.default_answer_type
    stated_types = filter(None, map(detect_answer_type, parts.prompts))
    return next(stated_types, match.topic.default_answer_type)


def _list_predicate_terms(parts: LabelParts, topic: Topic, answer_type: AnswerType) -> list[str]:
    """Return the question's predicate, or nothing if it is a usual one for `topic`."""
    if answer_type is AnswerType.VALUE and not topic.equal_predicates:
        return []
    predicate = detect_predicate(parts.prompts)
    is_usual = predicate in (topic.equal_predicates or PRESENT_FACT_PREDICATES)
    return [] if is_usual else [f"{predicate}:"]


def _needs_context(match: TopicMatch) -> bool:
    if 0 in match.groups["follow_up"] or match.groups["back_reference"]:
        return True
    generic_groups = ["generic", "conjunction", "follow_up"]
    # "Phone" may be a referee's phone. "Your phone" is the applicant's.
    if not match.groups["own"]:
        generic_groups.append("contact")
    specific_indexes = match.qualifier_indexes - merge_groups(match.groups, generic_groups)
    is_generic = all(match.tokens[index].isdigit() for index in specific_indexes)
    return match.topic is NO_TOPIC and is_generic

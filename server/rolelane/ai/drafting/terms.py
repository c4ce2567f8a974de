"""The keys of a text: its phrases and verbs, and the skills, roles and concepts that it names."""

from collections.abc import Iterable, Iterator
from functools import cache, lru_cache

from rolelane.ai.data_files import split_list
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words, load_drafting_data
from rolelane.ai.text import STEM_CACHE_SIZE, singularize_word, stem_word, tokenize_text
from rolelane.ai.vocabulary import find_roles, find_skills, roles
from rolelane.ai.vocabulary.skills import load_skill_matcher

MAX_PHRASE_WORDS = 4
VERB_KEY_PREFIX = "verb:"

# A text has a term if it has any one of the term's keys.
Term = frozenset[str]


def build_text_keys(text: str) -> frozenset[str]:
    stems = list_stems(text)
    keys = {f"skill:{skill}" for skill in find_skills(text)}
    keys.update(_list_verb_keys(tokenize_text(text)))
    for length in range(1, MAX_PHRASE_WORDS + 1):
        keys.update(" ".join(stems[start : start + length]) for start in range(len(stems)))
    concept_keys = [key for key, term in _load_concept_terms("evidence").items() if term & keys]
    return frozenset(keys.union(concept_keys))


def build_title_keys(title: str) -> frozenset[str]:
    role_keys = {f"role:{role}" for role in find_roles(title)}
    keys = build_text_keys(title)
    concept_keys = {key for key, term in _load_concept_terms("titles").items() if term & keys}
    return keys | concept_keys | role_keys | {f"title:{stem}" for stem in list_stems(title)}


def is_single_word_key(key: str) -> bool:
    return key.removeprefix(VERB_KEY_PREFIX).isalnum()


def list_topic_keys(keys: Iterable[str]) -> list[str]:
    return [key for key in keys if key.startswith(("skill:", "concept:"))]


def list_stems(text: str) -> list[str]:
    return [_stem_token(token) for token in tokenize_text(text)]


def find_content_stems(text: str) -> set[str]:
    ignored_words = get_words(
        "function_words", "prepositions", "determiners", "experience_words", "generic_words"
    )
    tokens = {token for token in tokenize_text(text) if token.isalpha()} - ignored_words
    return set(list_stems(" ".join(tokens)))


def find_specific_stems(text: str) -> set[str]:
    """Return the content stems of `text`, except those that any job or employer could use."""
    return find_content_stems(text) - _load_workplace_stems()


@cache
def _load_workplace_stems() -> frozenset[str]:
    return frozenset(list_stems(" ".join(get_words("workplace_words"))))


@lru_cache(maxsize=STEM_CACHE_SIZE)
def _stem_token(token: str) -> str:
    """Stem `token` so that "led" equals "leading" and "LLMs" equals "LLM"."""
    verb = find_verb(token)
    return stem_word(verb.base if verb else singularize_word(token))


def _list_verb_keys(tokens: list[str]) -> Iterator[str]:
    """Yield a key for "led a team", and none for "cut lead time"."""
    for index, token in enumerate(tokens):
        verb = find_verb(token)
        if verb and (index == 0 or verb.form in (VerbForm.PAST, VerbForm.GERUND)):
            yield f"{VERB_KEY_PREFIX}{verb.base}"


def _join_stems(tokens: Iterable[str]) -> str:
    return " ".join(map(_stem_token, tokens))


def parse_terms(tokens: list[str], ignored_words: frozenset[str]) -> Iterator[Term]:
    """Yield known phrases and verbs as separate terms. Other adjacent words form one phrase."""
    phrase: list[str] = []
    index = 0
    while index < len(tokens):
        term, length = _read_known_term(tokens[index:], ignored_words)
        if phrase and length == 1 and tokens[index].endswith("ing"):
            # The word ends a compound noun, as in "prompt engineering".
            term = None
        if term or tokens[index] in ignored_words or tokens[index].isdigit():
            yield from filter(None, (_build_phrase_term(phrase), term))
            phrase = []
        else:
            phrase.append(tokens[index])
        index += length
    if phrase:
        yield _build_phrase_term(phrase)


def _build_phrase_term(tokens: list[str]) -> Term:
    return frozenset({_join_stems(tokens)} if tokens else ())


def _read_known_term(tokens: list[str], ignored_words: frozenset[str]) -> tuple[Term | None, int]:
    """Return the longest known phrase that opens `tokens`, and how many tokens to skip."""
    for length in range(min(MAX_PHRASE_WORDS, len(tokens)), 0, -1):
        phrase = tokens[:length]
        if (length > 1 or phrase[0] not in ignored_words) and (term := _look_up_phrase(phrase)):
            return term, length
    return None, 1


def _look_up_phrase(tokens: list[str]) -> Term | None:
    if concept_key := _load_concept_names().get(_join_stems(tokens)):
        return frozenset({concept_key})
    keys = set()
    if skill := load_skill_matcher().get_value(tokens):
        keys.add(f"skill:{skill}")
    words = roles.tokenize_title(" ".join(tokens))
    title_role = roles.load_title_matcher().get_value(words)
    role = title_role or roles.load_field_matcher().get_value(words)
    if role and not find_skills(", ".join(tokens).title()):
        keys.update(f"role:{name}" for name in (role, *roles.list_narrower_roles(role)))
        # One word, such as "design" or "sales", names an occupation only in a job title.
        keys.add(_join_stems(tokens) if len(tokens) > 1 else f"title:{_join_stems(tokens)}")
    if not keys and len(tokens) == 1 and has_form(tokens[0], VerbForm.PAST, VerbForm.GERUND):
        return frozenset(_list_verb_keys(tokens))
    return frozenset(keys) or None


@cache
def _load_concept_names() -> dict[str, str]:
    return {
        _join_stems(tokenize_text(phrase)): f"concept:{name}"
        for name, concept in load_drafting_data("concepts").items()
        for phrase in split_list(concept["names"])
    }


@cache
def _load_concept_terms(list_name: str) -> dict[str, Term]:
    return {
        f"concept:{name}": frozenset(
            _join_stems(tokenize_text(phrase)) if phrase.islower() else f"skill:{phrase}"
            for phrase in split_list(concept.get(list_name, ""))
        )
        for name, concept in load_drafting_data("concepts").items()
    }

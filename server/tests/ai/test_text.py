import pytest

from rolelane.ai.text import PhraseMatcher, singularize_word, tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Café  Zürich", ["cafe", "zurich"]),
        ("C++, C# and .NET", ["c++", "c#", "and", ".net"]),
        ("Don’t guess", ["dont", "guess"]),
        ("full-stack", ["full", "stack"]),
    ],
)
def test_tokenize_text(text, expected):
    assert tokenize_text(text) == expected


@pytest.mark.parametrize(
    ("word", "expected"),
    [("nurses", "nurse"), ("nannies", "nanny"), ("coaches", "coach"), ("analysis", "analysis")],
)
def test_singularize_word(word, expected):
    assert singularize_word(word) == expected


def test_phrase_matcher_prefers_the_longest_phrase():
    matcher = PhraseMatcher({"react": "web", "react native": "mobile"})

    assert matcher.find_values("React Native and React") == ["mobile", "web"]


def test_phrase_matcher_ignores_part_of_a_word():
    assert PhraseMatcher({"java": "Java"}).find_values("JavaScript") == []

import pytest

from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.industries import count_industry_phrases
from rolelane.ai.vocabulary.markets import find_posting_market


@pytest.mark.parametrize(
    ("title", "company", "description", "expected"),
    [
        ("Project Manager", "Alder Bank", "Run software sprints in Jira", "software"),
        ("Buyer", "Halden", "Medical devices, biotech and the FDA", "life sciences"),
        ("Account Executive", "Alder Insurance Agency", "Meet your quota", "insurance"),
        ("Project Manager", "Alder Technologies", "Keep to the budget", None),
        ("Security Guard", "Alder Security", "Report security incidents", None),
    ],
)
def test_find_posting_market(title, company, description, expected):
    phrases = count_industry_phrases(tokenize_text(description))

    assert find_posting_market(title, company, phrases) == expected

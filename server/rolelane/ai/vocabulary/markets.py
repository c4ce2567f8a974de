"""The market of the work that a posting or a work history describes, such as "life sciences".

A market groups industries. It can differ from the employer's: a bank's project manager normally
works in software.
"""

from collections import Counter

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.industries import (
    PhraseList,
    count_industry_phrases,
    get_industry_market,
    list_phrase_industries,
)
from rolelane.ai.vocabulary.role_traits import has_role_trait
from rolelane.ai.vocabulary.roles import find_roles, tokenize_title

GENERAL_TITLES_FILE = "vocabulary/general_titles.toml"
WORK_LISTS: tuple[PhraseList, ...] = ("topics", "statements", "jargon")
RANK_WORDS = ("senior", "assistant", "deputy")
# A repeated phrase counts up to this many times.
MAX_PHRASE_COUNT = 3
MIN_POSTING_MENTION_COUNT = 3
MIN_HISTORY_MENTION_COUNT = 2
# A history also shows a market that has this share of the mentions of its main one.
MIN_HISTORY_SHARE = 0.4


def find_posting_market(title: str, company: str, work_phrases: Counter[str]) -> str | None:
    """`work_phrases` comes from `count_industry_phrases`."""
    counts = _count_mentions(_count_phrases(f"{title} {company}") + work_phrases)
    if max(counts.values(), default=0) >= MIN_POSTING_MENTION_COUNT:
        return _get_most_common(counts)
    # A seller works in the market that the employer is named after, but a project manager may not.
    if has_role_trait(find_roles(title), "prefers_market"):
        named_markets = _count_mentions(_count_phrases(company), ("words",))
        return max(named_markets, key=counts.__getitem__, default=None)
    return None


def find_main_market(text: str) -> str | None:
    return _get_most_common(_count_mentions(_count_phrases(text)))


def list_history_markets(text: str) -> list[str]:
    """Return the markets of a work history, the main one first."""
    phrases = _count_phrases(text)
    counts = _count_mentions(phrases)
    if max(counts.values(), default=0) < MIN_HISTORY_MENTION_COUNT:
        # In a short resume, one mention is enough if it names the industry, as "SaaS" does.
        counts += _count_mentions(phrases, ("words",)) & counts
    min_count = max(MIN_HISTORY_MENTION_COUNT, MIN_HISTORY_SHARE * max(counts.values(), default=0))
    return [name for name, count in counts.most_common() if count >= min_count]


def list_market_roles(title: str, market: str | None) -> list[str]:
    """Return "Store manager" for an "Assistant Manager" in retail; none for a specific title."""
    bare_title = " ".join(word for word in tokenize_title(title) if word not in RANK_WORDS)
    return [
        roles[market]
        for titles, roles in load_data_file(GENERAL_TITLES_FILE).items()
        if market in roles and bare_title in split_list(titles)
    ]


def _count_phrases(text: str) -> Counter[str]:
    return count_industry_phrases(tokenize_text(text))


def _count_mentions(
    phrase_counts: Counter[str], list_names: tuple[PhraseList, ...] = WORK_LISTS
) -> Counter[str]:
    counts: Counter[str] = Counter()
    for phrase, count in phrase_counts.items():
        markets = filter(None, map(get_industry_market, list_phrase_industries(phrase, list_names)))
        counts.update(dict.fromkeys(markets, min(count, MAX_PHRASE_COUNT)))
    return counts


def _get_most_common(counts: Counter[str]) -> str | None:
    return next((name for name, _ in counts.most_common(1)), None)

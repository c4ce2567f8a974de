"""Job titles, employers and schools as they read inside a sentence."""

import html
import re
from collections.abc import Sequence
from itertools import takewhile

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.grammar.nouns import is_person_noun
from rolelane.ai.drafting.grammar.sentences import lower_common_words
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import load_head_nouns

REMARK_PATTERN = re.compile(r" ?(\([^()]*\)|\[[^\[\]]*\]|[®™])")
LEGAL_SUFFIX_PATTERN = re.compile(
    r",? (Inc|P?LLC|LLP|Ltd|Limited|GmbH|PLC|Pty|Pvt)\b.*"
    r"| (?-i:A[BG]|B\.?V\.?|s\.r\.o\.)$|(?<=Corp)\.$",
    re.I,
)
SLOGAN_PATTERN = re.compile(r"(?<=\w)(: |, an? | [-–—|•] ).*")
TITLE_SEPARATOR_PATTERN = re.compile(r" [-–—] ?|[-–—] | / |[|,:;!]|\.$")
ADVERTISING_PATTERN = re.compile(
    r"^((remote|hybrid|full.time|part.time|20\d\d\S*|urgent|now|hiring( for)?) )+"
    r"| (job|role|position|vacancy|opportunity|required|wanted|needed)$",
    re.IGNORECASE,
)
SELF_EMPLOYED_PATTERN = re.compile(
    r"(self.?employed|freelancer?|independent|various)$", re.IGNORECASE
)
SOLE_HOLDER_PATTERN = re.compile(r"C[A-Z]O\b|Chief |President|Head of|[SE]?VP\b|Vice |Director of")
INSTITUTION_PATTERN = re.compile(
    r"(University|College|Institute|School|Department|Ministry|City|Town|County|State|Office) of "
    r"|(Federal|National) \w+ of "
)
TITLE_ENDING_PATTERN = re.compile(r"(of|de|internship|I{1,3}|IV|\d)\b", re.IGNORECASE)
GRADE_PATTERN = re.compile(r" (I{1,3}|IV|\d)$")
SENIORITY_PATTERN = re.compile(r"^(Senior|Sr\.?|Junior|Jr\.?) ")
NON_ACRONYM_PATTERN = re.compile(r"\b((?=\w*[AEIOUY])[A-Z'’]{4,}|THE|AND|NEW|OF)\b")
UNDISCLOSED_NAME_PATTERN = re.compile(
    r"(company )?(anonymous|confidential|undisclosed)\b|stealth( \w+)?$|private company$",
    re.IGNORECASE,
)
MAX_TITLE_WORDS = 6


def format_organization(name: str) -> str:
    name = shorten_organization(name)
    return f"the {name}" if INSTITUTION_PATTERN.match(name) else name


def shorten_organization(name: str) -> str:
    words = SLOGAN_PATTERN.sub("", REMARK_PATTERN.sub("", name)).split()
    short_name = LEGAL_SUFFIX_PATTERN.sub("", " ".join(words))
    if short_name.isupper() and " " in short_name:
        return NON_ACRONYM_PATTERN.sub(lambda match: match[0].capitalize(), short_name)
    return short_name


def is_undisclosed_name(name: str) -> bool:
    return bool(UNDISCLOSED_NAME_PATTERN.match(name))


def shorten_title(title: str) -> str:
    """Return the part of `title` that names a person, or "" if there is none."""
    parts = TITLE_SEPARATOR_PATTERN.split(REMARK_PATTERN.sub("", html.unescape(title)))
    for part in sorted(parts, key=lambda part: load_head_nouns().isdisjoint(tokenize_text(part))):
        words = ADVERTISING_PATTERN.sub("", part.strip()).split()
        if len(words) <= MAX_TITLE_WORDS and any(is_person_noun(word.lower()) for word in words):
            is_upper_case = part.isupper()
            return " ".join(
                word.title() if (is_upper_case or word.islower()) and len(word) > 3 else word
                for word in words
            )
    return ""


def shorten_vacancy_title(title: str) -> str:
    """Return `title` as it reads before "role", or "" if it does not.

    "Art Teacher Oakhill" loses its end, unlike "Clerk II" and "Family Nurse Practitioner".
    """
    words = shorten_title(title).split()
    end = max(
        (index + 1 for index, word in enumerate(words) if is_person_noun(word.lower())), default=0
    )
    if end > 1 and not TITLE_ENDING_PATTERN.match(" ".join(words[end:])):
        words = words[:end]
    short_title = " ".join(words)
    # "Manager" is all that is left of "Manager, Payroll".
    rank = SENIORITY_PATTERN.sub("", short_title).lower()
    is_bare_rank = rank in get_words("rank_nouns") and short_title != title
    is_advertisement = {"for", "or", "in", "is", "with"}.intersection(short_title.lower().split())
    return "" if is_bare_rank or is_advertisement else short_title


def format_title(title: str) -> str:
    """Return "a Staff Nurse", but "Head of Design" and "Accounting Staff" without an article."""
    short_title = shorten_title(title)
    if not short_title or SOLE_HOLDER_PATTERN.match(short_title):
        return short_title or title
    return add_indefinite_article(short_title)


def remove_grade(title: str) -> str:
    """Return "Clinic Nurse" for "Clinic Nurse II"."""
    return GRADE_PATTERN.sub("", title)


def name_common_occupation(roles: Sequence[WorkEntry]) -> str:
    """Return "nurse" for "Staff Nurse" and "Clinic Nurse II", or "" if there is no such word."""
    titles = [remove_grade(shorten_title(role.title)).split() for role in roles]
    columns = zip(*map(reversed, titles), strict=False)
    words = [column[0] for column in takewhile(lambda column: len(set(column)) == 1, columns)]
    # "Grade" or "Line" is left over from "5th Grade Teacher" and "2nd Line Technician".
    if any(word[0].isdigit() for title in titles for word in title):
        words = words[:1]
    is_occupation = words and is_person_noun(words[0].lower())
    return lower_common_words(" ".join(reversed(words))) if is_occupation else ""


def format_workplace(role: WorkEntry) -> str:
    """Return "at Northwind Labs", or the position for a role without an employer."""
    if _has_employer(role):
        return f"at {format_organization(role.company)}"
    return f"as {format_title(role.title)}" if role.title else "in that work"


def format_position(role: WorkEntry) -> str:
    """Return "as a Product Designer at Northwind Labs", without the parts that `role` lacks."""
    if role.title and _has_employer(role):
        return f"as {format_title(role.title)} {format_workplace(role)}"
    return format_workplace(role)


def cite_role(role: WorkEntry) -> str:
    """Return `role` as a line of evidence."""
    end = "present" if role.current else (role.end or "")[:4]
    years = "–".join(dict.fromkeys(filter(None, ((role.start or "")[:4], end))))
    return ", ".join(filter(None, (role.title, role.company, years)))


def _has_employer(role: WorkEntry) -> bool:
    return bool(role.company) and not SELF_EMPLOYED_PATTERN.match(role.company)

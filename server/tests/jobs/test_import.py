import json

import pytest
from sqlalchemy import select

from rolelane.database import db
from rolelane.jobs.importing import importer
from rolelane.jobs.models import Job
from rolelane.jobs.service import close_job

BAKER = {"title": "Baker", "company": "Crumb", "applyUrl": "https://example.com/baker"}
COOK = {"title": "Cook", "company": "Crumb", "applyUrl": "https://example.com/cook"}


def format_lines(*postings):
    return "".join(json.dumps(posting) + "\n" for posting in postings)


def test_import_derives_the_facts_of_a_posting(import_feed):
    posting = {**BAKER, "title": "Sr. Baker", "location": "Remote, US only", "description": "HACCP"}

    import_feed("feed.jsonl", format_lines(posting))

    job = db.session.scalars(select(Job)).one()
    assert (job.roles, job.level, job.skills) == (["Baker"], "senior", ["HACCP"])
    assert (job.remote, job.countries) == (True, ["US"])


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("<b>Night</b><br>Baker", "Night Baker"),
        ("&lt;em&gt;Baker&lt;/em&gt;", "Baker"),
        ("\x1b[31mBa\u200bker\x07\u202e", "Baker"),
        ("Baker <Nights>", "Baker <Nights>"),
    ],
)
def test_title_loses_its_tags_and_control_codes(import_feed, list_jobs, title, expected):
    import_feed("feed.jsonl", format_lines({**BAKER, "title": title}))

    assert [job["title"] for job in list_jobs()] == [expected]


def test_importing_twice_changes_nothing(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER, COOK))
    jobs_before = list_jobs()

    result = import_feed("feed.jsonl", format_lines(BAKER, COOK))

    assert result.stdout == "added=0 updated=2 duplicate=0 rejected=0 closed=0\n"
    assert list_jobs() == jobs_before


def test_changed_posting_is_updated(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER))

    import_feed("feed.jsonl", format_lines({**BAKER, "title": "Night Baker"}))

    assert [job["title"] for job in list_jobs()] == ["Night Baker"]


@pytest.mark.parametrize("chunk_size", [1, 500])
def test_repeated_url_keeps_the_first_record(import_feed, list_jobs, monkeypatch, chunk_size):
    monkeypatch.setattr(importer, "CHUNK_SIZE", chunk_size)

    result = import_feed("feed.jsonl", format_lines(BAKER, {**BAKER, "title": "Night Baker"}))

    assert "line 2: skipped: an earlier record has this applyUrl" in result.stderr
    assert [job["title"] for job in list_jobs()] == ["Baker"]


@pytest.mark.parametrize(
    ("line", "cause"),
    [
        ('{"title": ', "invalid JSON"),
        ("[]", "the record is not a JSON object"),
        (json.dumps({**COOK, "title": " "}), "missing title"),
        (json.dumps({**COOK, "title": ["Cook"]}), "title must be text"),
        (json.dumps({**COOK, "title": "x" * 301}), "title has 301 characters; the limit is 300"),
        (json.dumps({**COOK, "applyUrl": "mailto:a"}), "applyUrl 'mailto:a' is not an http"),
        (json.dumps({**COOK, "remote": "often"}), "remote 'often' is neither true nor false"),
        (json.dumps({**COOK, "postedAt": "soon"}), "postedAt 'soon' is not a date"),
    ],
)
def test_invalid_line_is_named_and_the_others_are_stored(import_feed, list_jobs, line, cause):
    result = import_feed("feed.jsonl", f"{line}\n{format_lines(BAKER)}")

    assert f"line 1: rejected: {cause}" in result.stderr
    assert result.exit_code == 1
    assert [job["title"] for job in list_jobs()] == ["Baker"]


def test_unstorable_characters_are_removed(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines({**BAKER, "description": "Ba\x00ke\ud800"}))

    assert list_jobs()[0]["description"] == "Bake"


def test_posting_that_left_the_feed_stays_open_by_default(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER, COOK))

    import_feed("feed.jsonl", format_lines(BAKER))

    assert len(list_jobs()) == 2


def test_close_missing_closes_a_posting_that_left_the_feed(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER, COOK))

    import_feed("feed.jsonl", format_lines(BAKER), "--close-missing")

    assert [job["title"] for job in list_jobs()] == ["Baker"]


def test_close_missing_leaves_other_feeds_open(import_feed, list_jobs):
    import_feed("other.jsonl", format_lines(COOK))

    import_feed("feed.jsonl", format_lines(BAKER), "--close-missing")

    assert len(list_jobs()) == 2


@pytest.mark.parametrize("content", ["", format_lines(BAKER) + '{"title": "Co'])
def test_empty_or_truncated_file_closes_nothing(import_feed, list_jobs, content):
    import_feed("feed.jsonl", format_lines(BAKER, COOK))

    result = import_feed("feed.jsonl", content, "--close-missing")

    assert "no job was closed" in result.stderr
    assert len(list_jobs()) == 2


def test_posting_that_returns_to_the_feed_reopens(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER, COOK))
    import_feed("feed.jsonl", format_lines(BAKER), "--close-missing")

    import_feed("feed.jsonl", format_lines(BAKER, COOK))

    assert len(list_jobs()) == 2


def test_posting_that_the_employer_closed_stays_closed(import_feed, list_jobs):
    import_feed("feed.jsonl", format_lines(BAKER))
    close_job(db.session.scalars(select(Job)).one())
    db.session.commit()

    import_feed("feed.jsonl", format_lines(BAKER))

    assert list_jobs() == []


def test_unknown_file_type_is_refused(import_feed):
    assert "unknown extension '.xlsx'" in import_feed("feed.xlsx", "").stderr

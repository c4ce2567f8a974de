import pytest

from rolelane.jobs.posting_keys import build_posting_key


@pytest.mark.parametrize(
    ("first_url", "second_url"),
    [
        ("https://example.com/jobs/1", "http://WWW.example.com/jobs/1/?utm_source=mail#top"),
        ("https://example.com/job?a=1&b=2", "https://example.com:443/job?b=2&a=1"),
        ("https://jobs.lever.co/acme/1a", "https://jobs.lever.co/acme/1a/apply?lever-source=x"),
        ("https://jobs.ashbyhq.com/acme/1a", "https://jobs.ashbyhq.com/acme/1a/application"),
        ("https://job-boards.greenhouse.io/acme/jobs/42", "https://example.com/careers?gh_jid=42"),
        (
            "https://boards.greenhouse.io/acme/jobs/42",
            "https://boards.greenhouse.io/embed/job_app?for=acme&token=42",
        ),
    ],
)
def test_urls_of_one_posting_share_a_key(first_url, second_url):
    assert build_posting_key(first_url) == build_posting_key(second_url)


@pytest.mark.parametrize(
    ("first_url", "second_url"),
    [
        ("https://example.com/job?id=1", "https://example.com/job?id=2"),
        ("https://example.com/#/jobs/cook", "https://example.com/#/jobs/chef"),
        ("https://example.com/j/aB", "https://example.com/j/Ab"),
        ("https://example.com:8100/job", "https://example.com:8101/job"),
    ],
)
def test_urls_of_two_postings_have_different_keys(first_url, second_url):
    assert build_posting_key(first_url) != build_posting_key(second_url)

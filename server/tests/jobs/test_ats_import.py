import json

import pytest

GREENHOUSE_JOB = {
    "id": 42,
    "title": "Baker",
    "company_name": "Crumb Bakery",
    "absolute_url": "https://boards.greenhouse.io/crumb/jobs/42",
    "location": {"name": "Cambridge, United States"},
    "first_published": "2025-03-14T12:00:00Z",
    "updated_at": "2025-06-01T12:00:00Z",
    "content": "&lt;h3&gt;Duties&lt;/h3&gt;&lt;ul&gt;&lt;li&gt;Mix &amp;amp; knead&lt;/li&gt;",
}
LEVER_JOB = {
    "id": "42",
    "text": "Baker",
    "hostedUrl": "https://jobs.lever.co/crumb-bakery/42",
    "categories": {"location": "Cambridge", "allLocations": ["Cambridge"]},
    "country": "US",
    "workplaceType": "onsite",
    "createdAt": 1741953600000,
    "lists": [{"text": "Duties", "content": "<li>Mix &amp; knead</li>"}],
}
ASHBY_JOB = {
    "id": "42",
    "title": " Baker",
    "jobUrl": "https://jobs.ashbyhq.com/crumb-bakery/42",
    "location": "Cambridge, United States",
    "isRemote": True,
    "workplaceType": "Hybrid",
    "publishedAt": "2025-03-14T12:00:00.000+00:00",
    "descriptionHtml": "<h1><strong>Duties</strong></h1><ul><li><p>Mix &amp; knead</p></li></ul>",
}
EXPECTED = {
    "sourceId": "42",
    "title": "Baker",
    "company": "Crumb Bakery",
    "location": "Cambridge, United States",
    "remote": False,
    "postedAt": "2025-03-14T12:00:00+00:00",
    "description": "## Duties\n\n- Mix & knead",
}


@pytest.mark.parametrize("export", [{"jobs": [GREENHOUSE_JOB]}, [LEVER_JOB], {"jobs": [ASHBY_JOB]}])
def test_each_system_gives_the_same_job(import_feed, list_jobs, export):
    import_feed("export.json", json.dumps(export))

    (job,) = list_jobs()
    assert {name: job[name] for name in EXPECTED} == EXPECTED


def test_company_option_replaces_the_name_from_the_url(import_feed, list_jobs):
    import_feed("export.json", json.dumps([LEVER_JOB]), "--company", "Crumb & Co.")

    assert list_jobs()[0]["company"] == "Crumb & Co."


def test_unlisted_job_is_not_imported(import_feed, list_jobs):
    import_feed("export.json", json.dumps({"jobs": [{**ASHBY_JOB, "isListed": False}]}))

    assert list_jobs() == []


def test_malformed_job_is_named(import_feed):
    result = import_feed("export.json", json.dumps([LEVER_JOB, {**LEVER_JOB, "lists": [{}]}]))

    assert "job 2: rejected: not a valid lever job" in result.stderr


def test_exports_with_one_file_name_do_not_close_each_other(import_feed, list_jobs):
    other_job = {**LEVER_JOB, "hostedUrl": "https://jobs.lever.co/other/1"}
    import_feed("export.json", json.dumps([other_job]))

    import_feed("export.json", json.dumps([LEVER_JOB]), "--close-missing")

    assert len(list_jobs()) == 2

import pytest

URL = "https://example.com/baker"


@pytest.mark.parametrize(
    "content",
    [
        f"title,company,applyUrl\nBäcker,Crumb,{URL}",
        f"\ufeffJob Title;Employer;Link\r\nBäcker;Crumb;{URL}\r\n",
        f"sep=;\ntitle;company;url\nBäcker;Crumb;{URL}\n",
        f"url\ttitle\tcompany\n{URL}\tBäcker\tCrumb\n",
        f'Open jobs,,\n,,\nTITLE, COMPANY, URL,\n"Bäcker", "Crumb", {URL},\n,,,\n',
        f"title,company,job_url,job_url_direct\nBäcker,Crumb,https://board.example.com/1,{URL}",
    ],
)
def test_spreadsheet_layouts_give_the_same_job(import_feed, list_jobs, content):
    result = import_feed("feed.csv", content)

    (job,) = list_jobs()
    assert (job["title"], job["company"], job["applyUrl"]) == ("Bäcker", "Crumb", URL)
    assert result.exit_code == 0


def test_other_encoding_is_refused_with_the_fix(import_feed):
    content = f"title,company,url\nBäcker,Crumb,{URL}".encode("cp1252")

    assert "pass --encoding" in import_feed("feed.csv", content).stderr


def test_encoding_option(import_feed, list_jobs):
    content = f"title,company,url\nBäcker,Crumb,{URL}".encode("cp1252")

    import_feed("feed.csv", content, "--encoding", "cp1252")

    assert list_jobs()[0]["title"] == "Bäcker"


@pytest.mark.parametrize(
    "date", ["2025-03-14", "2025/3/14", "3/14/2025", "14.03.2025", "14 March 2025", "45730"]
)
def test_unambiguous_date_is_read(import_feed, list_jobs, date):
    import_feed("feed.csv", f"title,company,url,date\nBaker,Crumb,{URL},{date}")

    assert list_jobs()[0]["postedAt"].startswith("2025-03-14")


def test_ambiguous_date_is_rejected_with_the_fix(import_feed):
    result = import_feed("feed.csv", f"title,company,url,date\nBaker,Crumb,{URL},01/02/2025")

    assert (
        "line 2: rejected: postedAt '01/02/2025' is ambiguous; pass --date-order" in result.stderr
    )


def test_date_order_option(import_feed, list_jobs):
    content = f"title,company,url,date\nBaker,Crumb,{URL},01/02/2025"

    import_feed("feed.csv", content, "--date-order", "DMY")

    assert list_jobs()[0]["postedAt"].startswith("2025-02-01")


def test_line_number_counts_the_lines_inside_a_cell(import_feed):
    content = f'title,company,url,description\nBaker,Crumb,{URL},"Mix\nBake"\nCook,,{URL}2,'

    assert "line 4: rejected: missing company" in import_feed("feed.csv", content).stderr


def test_row_with_an_unquoted_delimiter_is_rejected(import_feed):
    result = import_feed("feed.csv", f"url,title,company\n{URL},Baker, Nights,Crumb")

    assert "line 2: rejected: 4 cells for 3 columns" in result.stderr


def test_file_without_a_header_is_refused(import_feed):
    assert "no header with the columns" in import_feed("feed.csv", f"Baker,Crumb,{URL}").stderr

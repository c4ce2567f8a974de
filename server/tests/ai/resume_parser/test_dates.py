import pytest

from rolelane.ai.resume_parser.dates import find_date_range


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("Sept. 2018 – May 2021", "2018-09", "2021-05"),
        ("March 3, 2018 to June 14, 2019", "2018-03", "2019-06"),
        ("Jun ’21 – Aug ’23", "2021-06", "2023-08"),
        ("May - August 2023", "2023-05", "2023-08"),
        ("3/2017-11/2019", "2017-03", "2019-11"),
        ("06/17 – 12/18", "2017-06", "2018-12"),
        ("15.09.2013 – 28.02.2019", "2013-09", "2019-02"),
        ("2016-01-01 — 2019-04-01", "2016-01", "2019-04"),
        ("2014.10 - 2016.03", "2014-10", "2016-03"),
        ("2017–21", "2017", "2021"),
        ("2009-2012", "2009", "2012"),
        ("Okt. 2014 bis März 2019", "2014-10", "2019-03"),
        ("de février 2016 à août 2019", "2016-02", "2019-08"),
        ("enero de 2020 - diciembre de 2021", "2020-01", "2021-12"),
        ("set/2020 a dez/2021", "2020-09", "2021-12"),
    ],
)
def test_closed_range_is_read(text, start, end):
    dates = find_date_range(text)

    assert (dates.start, dates.end, dates.current) == (start, end, False)


@pytest.mark.parametrize(
    "text",
    [
        "Apr 2020 - Present",
        "April 2020 to date",
        "04/2020 –",
        "seit 04/2020",
        "04.2020 – heute",
        "avril 2020 – aujourd’hui",
        "abril 2020 - actualidad",
        "abril de 2020 até o momento",
    ],
)
def test_open_range_is_current(text):
    dates = find_date_range(text)

    assert (dates.start, dates.end, dates.current) == ("2020-04", None, True)


@pytest.mark.parametrize("text", ["2000+ users", "$2000", "GPA 3.8/4.0", "ana1990@example.com"])
def test_other_number_is_not_a_date(text):
    assert find_date_range(text) is None


def test_reversed_range_gives_no_dates():
    dates = find_date_range("2021 - 2019")

    assert (dates.start, dates.end) == (None, None)

import pytest

from rolelane.jobs.importing.descriptions import format_description

EXPECTED = "Bake bread.\n\n## Duties\n\n- Mix & knead\n- Clean"


@pytest.mark.parametrize(
    "source",
    [
        "<p>Bake bread.</p><h2>Duties</h2><ul><li>Mix &amp; knead</li><li>Clean</li></ul>",
        "<div>Bake <b>bread</b>.</div><p><strong>Duties:</strong></p>"
        "<ul>\n<li><p>Mix &amp; knead</p></li>\n<li><p>Clean</p></li></ul><script>run()</script>",
        "Bake [bread](https://example.com)\\.\n\n**Duties**\n\n* Mix & knead\n\n* Clean",
        "Bake bread.\r\n\r\n\r\nDuties:\r\n• Mix & knead\r\n• Clean\r\n",
        EXPECTED,
    ],
)
def test_description_keeps_its_paragraphs_headings_and_lists(source):
    assert format_description(source) == EXPECTED


def test_angle_brackets_in_plain_text_are_kept():
    assert format_description("Use List<String> for < 5 items") == "Use List<String> for < 5 items"

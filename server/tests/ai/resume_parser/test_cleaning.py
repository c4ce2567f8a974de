import pytest

from rolelane.ai.resume_parser.extraction.cleaning import clean_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Certiﬁed oﬃcer", "Certified officer"),
        ("Certi\x00ed O\x00ce Sta\x00 work\x00ow", "Certified Office Staff workflow"),
        ("\uf0e0 ada@example.com", "ada@example.com"),
        ("Salem ♦ 503-555-0100", "Salem • 503-555-0100"),
        ("A D A  Q U I L L", "ADA QUILL"),
        ("Universit´e de Montr´eal", "Université de Montréal"),
        ("Calle Sol 4, 3º", "Calle Sol 4, 3º"),
    ],
    ids=["ligature", "lost ligature", "icon", "separator", "letter spacing", "accent", "ordinal"],
)
def test_text_is_repaired(text, expected):
    assert clean_text(text) == expected

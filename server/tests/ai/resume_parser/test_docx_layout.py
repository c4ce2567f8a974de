import docx
import pytest
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from tests.support.resumes import add_paragraphs, list_positions, parse_in_process, save_docx

COMPATIBILITY_NAMESPACE = 'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"'


@pytest.fixture
def document():
    return docx.Document()


def parse_docx(document):
    return parse_in_process(save_docx(document))


def add_table(document, *rows):
    table = document.add_table(0, len(rows[0]))
    for row in rows:
        for cell, markup in zip(table.add_row().cells, row, strict=True):
            add_paragraphs(cell, markup)


def add_xml(document, tag, content):
    namespaces = f"{nsdecls('w', 'r')} {COMPATIBILITY_NAMESPACE}"
    document.element.body.sectPr.addprevious(parse_xml(f"<{tag} {namespaces}>{content}</{tag}>"))


def build_paragraph_xml(*texts):
    return "".join(f"<w:p><w:r><w:t>{text}</w:t></w:r></w:p>" for text in texts)


def add_text_box(document, *texts):
    box = f"<w:txbxContent>{build_paragraph_xml(*texts)}</w:txbxContent>"
    copies = f"<mc:Choice>{box}</mc:Choice><mc:Fallback>{box}</mc:Fallback>"
    add_xml(document, "w:p", f"<w:r><mc:AlternateContent>{copies}</mc:AlternateContent></w:r>")


def test_page_header_and_footer_are_read(document):
    add_paragraphs(document.sections[0].header, "# Ada Quill")
    add_paragraphs(document, "## Skills\nExcel")
    add_paragraphs(document.sections[0].footer, "ada@example.com")

    applicant = parse_docx(document)

    assert (applicant.last_name, applicant.email) == ("Quill", "ada@example.com")


def test_text_box_is_read_once(document):
    add_text_box(document, "Ada Quill")

    assert parse_docx(document).resume_text == "Ada Quill"


def test_sidebar_text_box_does_not_interrupt_a_section(document):
    add_paragraphs(document, "## Experience")
    add_text_box(document, "Skills", "Excel")
    add_paragraphs(document, "Buyer, Fauna\t2020 - 2023")

    applicant = parse_docx(document)

    assert (list_positions(applicant), applicant.skills) == ([("Buyer", "Fauna")], ("Excel",))


def test_content_control_is_read(document):
    add_xml(document, "w:sdt", f"<w:sdtContent>{build_paragraph_xml('Ada Quill')}</w:sdtContent>")

    assert parse_docx(document).resume_text == "Ada Quill"


def test_hyperlink_target_is_read(document):
    url = "https://ada.example.com"
    link_id = document.part.relate_to(url, RELATIONSHIP_TYPE.HYPERLINK, is_external=True)
    run = "<w:r><w:t>Portfolio</w:t></w:r>"
    add_xml(document, "w:p", f'<w:hyperlink r:id="{link_id}">{run}</w:hyperlink>')

    assert parse_docx(document).links == (url,)


def test_hyperlink_field_is_read(document):
    field = '<w:r><w:instrText>HYPERLINK "https://ada.example.com"</w:instrText></w:r>'
    add_xml(document, "w:p", f"{field}<w:r><w:t>Portfolio</w:t></w:r>")

    assert parse_docx(document).links == ("https://ada.example.com",)


def test_data_table_gives_one_job_per_row(document):
    add_paragraphs(document, "## Experience")
    add_table(
        document,
        ("Dates", "Employer", "Position"),
        ("2020 - 2023", "Fauna", "Buyer"),
        ("2018 - 2020", "Zipp", "Clerk"),
    )

    assert list_positions(parse_docx(document)) == [("Buyer", "Fauna"), ("Clerk", "Zipp")]


def test_layout_table_is_read_by_column(document):
    add_table(
        document, ("## Skills", "## Experience"), ("Excel\nTendering", "Buyer\nFauna\n2020 - 2023")
    )

    applicant = parse_docx(document)

    assert list_positions(applicant) == [("Buyer", "Fauna")]
    assert applicant.skills == ("Excel", "Tendering")


def test_list_style_marks_achievements(document):
    document.add_heading("Experience")
    document.add_paragraph("Buyer\t2020 - 2023")
    document.add_paragraph("Supplier Audits", style="List Bullet")

    assert parse_docx(document).work_items[0].summary == "Supplier Audits"

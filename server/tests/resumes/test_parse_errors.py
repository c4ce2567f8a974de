import io
import struct

import docx
import pytest
from PIL import Image

from rolelane.ai.resume_parser import limits
from tests.support.resumes import (
    RESUME_MARKUP,
    Column,
    build_archive,
    build_docx,
    build_pdf,
    create_pdf_document,
    draw_column,
    save_docx,
    upload_resume,
)


def build_picture():
    picture = io.BytesIO()
    Image.new("L", (20, 20)).save(picture, "PNG")
    return picture


def build_scanned_pdf():
    pdf = create_pdf_document()
    pdf.image(build_picture(), w=400)
    pdf.text(50, 800, "Scanned with a phone")
    return bytes(pdf.output())


def build_scanned_docx():
    document = docx.Document()
    document.add_picture(build_picture())
    return save_docx(document)


def build_encrypted_pdf(user_password="secret"):
    pdf = create_pdf_document()
    pdf.set_encryption(owner_password="owner", user_password=user_password)
    draw_column(pdf, Column(RESUME_MARKUP))
    return bytes(pdf.output())


def build_encrypted_docx():
    """Return an OLE container with one FAT sector and the directory of an encrypted package."""
    free, end_of_chain, fat_sector = -1, -2, -3
    header = bytes.fromhex("d0cf11e0a1b11ae1") + struct.pack("<16x5H10x", 62, 3, 0xFFFE, 9, 6)
    header += struct.pack("<9i", 1, 1, 0, 4096, end_of_chain, 0, end_of_chain, 0, 0)
    allocation_table = struct.pack("<2i", fat_sector, end_of_chain)
    directory = b""
    for name, kind in [("Root Entry", 5), ("EncryptedPackage", 2), ("EncryptionInfo", 2)]:
        values = (name.encode("utf-16-le"), 2 * len(name) + 2, kind, free, free, free, end_of_chain)
        directory += struct.pack("<64sHBx3i36xi8x", *values)
    sectors = [header.ljust(512, b"\xff"), allocation_table.ljust(512, b"\xff"), directory]
    return b"".join(sectors).ljust(2048, b"\x00")


def build_long_pdf(page_count):
    pdf = create_pdf_document()
    for _ in range(page_count - 1):
        pdf.add_page()
        draw_column(pdf, Column(f"{'word ' * 18}\n" * 50))
    return bytes(pdf.output())


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        (build_scanned_pdf, "scanned"),
        (build_scanned_docx, "scanned"),
        (build_encrypted_pdf, "encrypted"),
        (build_encrypted_docx, "encrypted"),
        (lambda: build_pdf()[:300], "damaged"),
        (lambda: build_docx()[:20_000], "damaged"),
        (lambda: build_docx(""), "empty"),
        (lambda: build_pdf("\x01\x02\x03" * 40), "unreadable_text"),
        (lambda: build_long_pdf(limits.MAX_PAGE_COUNT + 1), "too_many_pages"),
        (lambda: build_docx("word " * limits.MAX_CHARACTER_COUNT), "too_much_content"),
        (lambda: build_pdf("Boil the pasta for nine minutes."), "no_details"),
    ],
)
def test_unreadable_file_names_the_cause(client, build_content, code):
    body = upload_resume(client, build_content())

    assert (body["proposal"], body["parseError"]["code"]) == (None, code)


def test_archive_above_the_unpacked_size_limit_is_not_read(client):
    content = build_archive({"word/document.xml": bytes(limits.MAX_UNPACKED_BYTES + 1)})

    assert upload_resume(client, content)["parseError"]["code"] == "too_much_content"


def test_parse_is_stopped_at_the_timeout(client, monkeypatch):
    monkeypatch.setattr(limits, "TIMEOUT_SECONDS", 0)

    body = upload_resume(client, build_long_pdf(limits.MAX_PAGE_COUNT))

    assert body["parseError"]["code"] == "timeout"


def test_unreadable_file_is_kept_for_applications(client):
    upload_resume(client, build_scanned_pdf(), "scan.pdf")

    resume = client.get("/resume").json["resume"]

    assert (resume["fileName"], resume["parsedAt"]) == ("scan.pdf", None)


def test_pdf_that_opens_without_a_password_is_read(client):
    body = upload_resume(client, build_encrypted_pdf(user_password=None))

    assert body["proposal"]["lastName"] == "Okafor"

import base64
import io
import zipfile
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text

from rolelane.database import db
from rolelane.files.models import StoredFile
from rolelane.profiles.service import load_applicant
from rolelane.resumes.uploads import MAX_RESUME_BYTES
from tests.support.resumes import build_archive, build_docx, build_pdf, post_resume, upload_resume
from tests.support.users import create_client, save_profile


def count_stored_files():
    return db.session.scalar(select(func.count()).select_from(StoredFile))


def test_new_user_has_no_resume(client):
    assert client.get("/resume").json == {"resume": None}
    assert client.get("/resume/content").status_code == 404


def test_uploaded_file_is_returned_unchanged(client):
    resume = upload_resume(client)["resume"]

    content = client.get("/resume/content").json

    assert client.get("/resume").json == {"resume": resume}
    assert resume["sizeBytes"] == len(build_pdf())
    assert base64.b64decode(content["contentBase64"]) == build_pdf()


def test_file_and_text_are_encrypted_at_rest(client):
    upload_resume(client)

    assert b"%PDF" not in db.session.scalar(text("SELECT content FROM stored_files"))
    assert b"Northwind" not in db.session.scalar(text("SELECT text::bytea FROM resumes"))


def test_resume_text_reaches_the_applicant(client, user):
    upload_resume(client)

    assert "raising completion by 18%" in load_applicant(user.id).resume_text


@pytest.mark.parametrize("size_bytes", [MAX_RESUME_BYTES + 1, 6 * 1024 * 1024, 20 * 1024 * 1024])
def test_oversized_file_is_refused_and_not_saved(client, size_bytes):
    response = post_resume(client, build_pdf().ljust(size_bytes))

    assert (response.status_code, response.json["message"]) == (413, "PDF or DOCX up to 5 MB")
    assert count_stored_files() == 0


def test_oversized_body_is_read_so_that_the_client_receives_the_refusal(client):
    body = io.BytesIO(bytes(2 * MAX_RESUME_BYTES))

    client.post("/resume", input_stream=body, content_type="multipart/form-data; boundary=part")

    assert body.read() == b""


def test_file_of_exactly_the_size_limit_is_accepted(client):
    resume = upload_resume(client, build_docx().ljust(MAX_RESUME_BYTES))["resume"]

    assert resume["sizeBytes"] == MAX_RESUME_BYTES


@pytest.mark.parametrize(
    "content",
    [b"", b"Plain text", b"<html></html>", b"{\\rtf1 Resume}", build_archive({"cv.txt": "Text"})],
    ids=["empty", "text", "html", "rtf", "zip"],
)
def test_other_content_is_refused_whatever_its_name(client, content):
    response = post_resume(client, content, "resume.pdf")

    assert (response.status_code, response.json["message"]) == (415, "PDF or DOCX up to 5 MB")
    assert count_stored_files() == 0


def test_refusal_keeps_the_previous_resume(client):
    resume = upload_resume(client)["resume"]

    post_resume(client, b"Plain text")

    assert client.get("/resume").json == {"resume": resume}


@pytest.mark.parametrize(
    "first_members",
    [
        ["[Content_Types].xml", "_rels/.rels", "word/document.xml"],
        ["word/numbering.xml", "word/settings.xml", "word/fontTable.xml"],
        ["_rels/.rels", "docProps/core.xml", "docProps/app.xml"],
        ["docProps/thumbnail.jpeg", "docProps/core.xml", "docProps/app.xml"],
    ],
    ids=["content types first", "word parts first", "relationships first", "properties first"],
)
def test_docx_is_accepted_in_any_member_order(client, first_members):
    archive = zipfile.ZipFile(io.BytesIO(build_docx()))
    members = {name: archive.read(name) for name in [*first_members, *archive.namelist()]}

    body = upload_resume(client, build_archive(members), "resume.docx")

    assert body["proposal"]["email"] == "maya.okafor@example.com"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("R%C3%A9sum%C3%A9%20Zo%C3%AB.pdf", "Résumé Zoë.pdf"),
        ("Re\u0301sume\u0301.PDF", "Résumé.pdf"),
        ("履歴書.pdf", "履歴書.pdf"),
        ("../documents/cv.pdf", "cv.pdf"),
        ("my%0D%0A%22cv%22%00.pdf", "my cv.pdf"),
        ("cv.docx", "cv.pdf"),
        (".pdf", "Resume.pdf"),
        ("é" * 300, "é" * 100 + ".pdf"),
    ],
    ids=["encoded", "decomposed", "cjk", "path", "control", "extension", "no stem", "long"],
)
def test_file_name_is_made_safe(client, file_name, expected):
    assert upload_resume(client, file_name=file_name)["resume"]["fileName"] == expected


def test_replacing_deletes_the_previous_file(client):
    upload_resume(client)

    upload_resume(client, build_docx(), "new.docx")

    assert client.get("/resume/content").json["fileName"] == "new.docx"
    assert count_stored_files() == 1


def test_concurrent_uploads_leave_one_file(user):
    clients = [create_client(user) for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(upload_resume, clients))

    assert count_stored_files() == 1


def test_upload_does_not_change_the_profile(client):
    profile = save_profile(client, firstName="Noor", workItems=[])

    upload_resume(client)

    assert client.get("/profile").json == profile


def test_upload_marks_the_applicant_as_changed(client, user):
    previous_version = user.applicant_version

    upload_resume(client)

    db.session.refresh(user)
    assert user.applicant_version > previous_version


def test_deleting_removes_the_resume_and_its_file(client):
    upload_resume(client)

    assert client.delete("/resume").status_code == 204

    assert client.get("/resume").json == {"resume": None}
    assert count_stored_files() == 0


def test_another_user_cannot_read_the_resume(client, other_client):
    upload_resume(client)

    assert other_client.get("/resume").json == {"resume": None}
    assert other_client.get("/resume/content").status_code == 404


def test_another_users_changes_keep_the_resume(client, other_client):
    resume = upload_resume(client)["resume"]

    upload_resume(other_client)
    other_client.delete("/resume")

    assert client.get("/resume").json == {"resume": resume}


def test_uploads_are_rate_limited_per_user(client, other_client, override_settings):
    override_settings(resume_upload_rate_limit="1 per hour")
    upload_resume(client)

    assert post_resume(client, build_pdf()).status_code == 429
    assert post_resume(other_client, build_pdf()).status_code == 201

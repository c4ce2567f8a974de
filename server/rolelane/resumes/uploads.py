"""Checks an uploaded file's size and type, and gives it a safe name."""

import io
import re
import unicodedata
import zipfile
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import PureWindowsPath
from urllib.parse import unquote

import magic
from werkzeug.datastructures import FileStorage

from rolelane.ai.resume_parser.limits import DOCX_MIME_TYPE, PDF_MIME_TYPE
from rolelane.errors import ApiError

MAX_RESUME_BYTES = 5 * 1024 * 1024
# File systems allow 255 bytes per name.
MAX_STEM_BYTES = 200
DEFAULT_STEM = "Resume"
EXTENSIONS = {PDF_MIME_TYPE: ".pdf", DOCX_MIME_TYPE: ".docx"}

EXTENSION_PATTERN = re.compile(r"\.(pdf|docx?)$", re.IGNORECASE)
RESERVED_CHARACTER_PATTERN = re.compile(r'[<>:"|?*]')
DOCUMENT_PART_PATTERN = re.compile(r"word/document\d*\.xml")


class ResumeRefusedError(ApiError):
    def __init__(self, status: HTTPStatus) -> None:
        super().__init__(status, "resume_refused", "PDF or DOCX up to 5 MB")


@dataclass(frozen=True)
class Upload:
    file_name: str
    mime_type: str
    content: bytes


def read_upload(file: FileStorage) -> Upload:
    """Return the checked content of `file`. Its declared type and extension are ignored."""
    content = file.stream.read(MAX_RESUME_BYTES + 1)
    if len(content) > MAX_RESUME_BYTES:
        raise ResumeRefusedError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    mime_type = _detect_mime_type(content)
    if mime_type not in EXTENSIONS:
        raise ResumeRefusedError(HTTPStatus.UNSUPPORTED_MEDIA_TYPE)
    return Upload(build_safe_stem(file.filename or "") + EXTENSIONS[mime_type], mime_type, content)


def _detect_mime_type(content: bytes) -> str:
    mime_type = magic.from_buffer(content, mime=True)
    if mime_type == "application/encrypted":
        # A password-protected Office file. The parser reports the password as the cause.
        return DOCX_MIME_TYPE
    # libmagic reads only the first members of an archive, and editors order them differently.
    if mime_type in ("application/zip", "application/octet-stream") and _has_word_part(content):
        return DOCX_MIME_TYPE
    return mime_type


def _has_word_part(content: bytes) -> bool:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            return any(DOCUMENT_PART_PATTERN.fullmatch(name) for name in archive.namelist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return False


def build_safe_stem(file_name: str) -> str:
    # React Native's FormData percent-encodes the name, and iOS decomposes its accents.
    decoded_name = unicodedata.normalize("NFC", unquote(file_name))
    base_name = PureWindowsPath(RESERVED_CHARACTER_PATTERN.sub(" ", decoded_name)).name
    printable_name = "".join(filter(str.isprintable, " ".join(base_name.split())))
    stem = EXTENSION_PATTERN.sub("", printable_name)
    return stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(" .") or DEFAULT_STEM

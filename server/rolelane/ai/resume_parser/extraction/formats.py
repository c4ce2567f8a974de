"""Chooses the reader for a file and names the cause of a failure."""

from pdfminer.pdfdocument import PDFEncryptionError

from rolelane.ai.resume_parser.document import Document
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.docx_reader import read_docx
from rolelane.ai.resume_parser.extraction.pdf_reader import read_pdf
from rolelane.ai.resume_parser.limits import MAX_CHARACTER_COUNT, MAX_LINE_COUNT, PDF_MIME_TYPE

# Scanner apps add a short watermark as text.
MAX_SCAN_CHARACTER_COUNT = 60


def extract_document(content: bytes, mime_type: str) -> Document:
    try:
        document = read_pdf(content) if mime_type == PDF_MIME_TYPE else read_docx(content)
    except ResumeParseError:
        raise
    except Exception as error:
        # On malformed input, the libraries raise most of the built-in exception types.
        raise ResumeParseError(_classify_error(error)) from error

    character_count = sum(len(line.text) for line in document.lines)
    if document.has_images and character_count <= MAX_SCAN_CHARACTER_COUNT:
        raise ResumeParseError(ParseErrorCode.SCANNED)
    if character_count == 0:
        raise ResumeParseError(ParseErrorCode.EMPTY)
    if character_count > MAX_CHARACTER_COUNT or len(document.lines) > MAX_LINE_COUNT:
        raise ResumeParseError(ParseErrorCode.TOO_MUCH_CONTENT)
    return document


def _classify_error(error: BaseException | None) -> ParseErrorCode:
    if error is None:
        return ParseErrorCode.DAMAGED
    if isinstance(error, PDFEncryptionError):
        return ParseErrorCode.ENCRYPTED
    if isinstance(error, MemoryError):
        return ParseErrorCode.TOO_MUCH_CONTENT
    # pdfplumber wraps the exceptions of pdfminer.
    return _classify_error(error.__context__)

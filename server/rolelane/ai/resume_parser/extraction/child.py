"""The entry point of the child process."""

import gc
import logging
import resource
import sys
from multiprocessing.connection import Connection

from rolelane.ai.resume_parser.errors import ResumeParseError
from rolelane.ai.resume_parser.extraction.formats import extract_document
from rolelane.ai.resume_parser.limits import MAX_MEMORY_BYTES


def send_document(connection: Connection, content: bytes, mime_type: str) -> None:
    """Send the Document of `content`, or a ParseErrorCode, to `connection`."""
    # The libraries' warnings quote the file's content, which must stay out of the logs.
    logging.disable()
    # The process ends after one file, and collections would copy the fork server's memory.
    gc.disable()
    # macOS does not support a limit on the address space.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        connection.send(extract_document(content, mime_type))
    except ResumeParseError as error:
        connection.send(error.code)

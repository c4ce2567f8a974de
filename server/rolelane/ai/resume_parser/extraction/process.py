"""Runs text extraction in a child process, because a thread cannot be stopped or given limits."""

import subprocess
import sys

from pydantic import TypeAdapter

from rolelane.ai.resume_parser import limits
from rolelane.ai.resume_parser.document import Document
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError

CHILD_MODULE = "rolelane.ai.resume_parser.extraction"

output_adapter: TypeAdapter[Document | ParseErrorCode] = TypeAdapter(Document | ParseErrorCode)


def run_extraction(content: bytes, mime_type: str) -> Document:
    try:
        child = subprocess.run(
            [sys.executable, "-m", CHILD_MODULE, mime_type],
            input=content,
            stdout=subprocess.PIPE,
            # The libraries' warnings quote the file's content, which must stay out of the logs.
            stderr=subprocess.DEVNULL,
            timeout=limits.TIMEOUT_SECONDS,
            check=True,
        )
    except subprocess.TimeoutExpired:
        raise ResumeParseError(ParseErrorCode.TIMEOUT) from None
    output = output_adapter.validate_json(child.stdout)
    if isinstance(output, ParseErrorCode):
        raise ResumeParseError(output)
    return output

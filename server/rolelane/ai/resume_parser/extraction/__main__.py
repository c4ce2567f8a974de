"""The child process: reads a file from stdin and writes a Document or an error code as JSON."""

import dataclasses
import json
import resource
import sys

from rolelane.ai.resume_parser.errors import ResumeParseError
from rolelane.ai.resume_parser.extraction.formats import extract_document
from rolelane.ai.resume_parser.limits import MAX_MEMORY_BYTES


def main() -> None:
    # macOS does not support a limit on the address space.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        document = extract_document(sys.stdin.buffer.read(), mime_type=sys.argv[1])
    except ResumeParseError as error:
        json.dump(error.code, sys.stdout)
    else:
        json.dump(dataclasses.asdict(document), sys.stdout)


if __name__ == "__main__":
    main()

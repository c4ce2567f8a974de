"""Runs text extraction in a child process, because a thread cannot be stopped or given limits."""

import multiprocessing
from multiprocessing import forkserver

from rolelane.ai.resume_parser import limits
from rolelane.ai.resume_parser.document import Document
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction import child


def start_fork_server() -> None:
    """Start, once, the process that children are forked from with the libraries imported.

    Forking the API server itself is unsafe, because it has threads. Call this in the process that
    serves requests, not in a parent that forks it.
    """
    forkserver.set_forkserver_preload([child.__name__])
    forkserver.ensure_running()


def run_extraction(content: bytes, mime_type: str) -> Document:
    start_fork_server()
    context = multiprocessing.get_context("forkserver")
    receiver, sender = context.Pipe(duplex=False)
    process = context.Process(
        target=child.send_document, args=(sender, content, mime_type), daemon=True
    )
    with sender:
        process.start()
    try:
        if not receiver.poll(limits.TIMEOUT_SECONDS):
            raise ResumeParseError(ParseErrorCode.TIMEOUT)
        output: Document | ParseErrorCode = receiver.recv()
    except EOFError:
        # The child ended without a result: it ran out of memory or of stack.
        output = ParseErrorCode.TOO_MUCH_CONTENT
    finally:
        process.kill()
        process.join()
        receiver.close()
    if isinstance(output, ParseErrorCode):
        raise ResumeParseError(output)
    return output

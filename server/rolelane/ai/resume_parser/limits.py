"""The accepted formats, and the limits on the work that one file can cause."""

PDF_MIME_TYPE = "application/pdf"
DOCX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"

MAX_PAGE_COUNT = 20
MAX_CHARACTER_COUNT = 100_000
MAX_LINE_COUNT = 2_000
MAX_UNPACKED_BYTES = 50 * 1024 * 1024
MAX_MEMORY_BYTES = 1024 * 1024 * 1024
TIMEOUT_SECONDS = 20.0

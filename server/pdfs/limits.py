"""Limits on PDF files. The parser process imports this module, so it must not import Django."""

MEGABYTE = 1024 * 1024

MAX_FILE_BYTES = 15 * MEGABYTE
# The margin holds the multipart boundaries and the other form fields.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
MAX_TEAM_BYTES = 10 * 1024 * MEGABYTE
MAX_PAGE_COUNT = 20
# A dense page of small print has about 8,000 characters.
MAX_PAGE_CHARACTER_COUNT = 20_000

PARSER_PROCESS_COUNT = 2
PARSER_QUEUE_TIMEOUT_SECONDS = 10
PARSER_TIMEOUT_SECONDS = 8
PARSER_MAX_MEMORY_BYTES = 512 * MEGABYTE

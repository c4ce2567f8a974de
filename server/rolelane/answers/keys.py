"""Question keys: digests that find a saved answer without decrypting every row."""

import hashlib
import uuid
from functools import cache
from pathlib import Path

from rolelane import ai
from rolelane.ai.questions import Question, classify_question
from rolelane.answers.models import Answer

# Everything that `classify_question` depends on, relative to the `ai` package.
RULE_FILE_PATTERNS = ("text.py", "questions/**/*", "places/**/*", "vocabulary/**/*")


@cache
def compute_rules_version() -> str:
    """Return a digest of the matching rules, so that no release can forget to change it."""
    ai_directory = Path(ai.__file__).parent
    digest = hashlib.blake2b(digest_size=8)
    for pattern in RULE_FILE_PATTERNS:
        for path in sorted(ai_directory.glob(pattern)):
            if path.is_file() and path.parent.name != "__pycache__":
                digest.update(path.read_bytes())
    return digest.hexdigest()


def hash_question(user_id: uuid.UUID, question: Question) -> str:
    """`user_id` is the salt, so equal questions of two users have different keys."""
    content = question.canonical_form.encode()
    return hashlib.blake2b(content, digest_size=16, salt=user_id.bytes).hexdigest()


def get_current_key(answer: Answer) -> str:
    """Return the key of `answer` under this release's rules, whichever release saved it."""
    if answer.rules_version == compute_rules_version():
        return answer.question_key
    return _compute_key(answer)


def update_key(answer: Answer) -> None:
    answer.question_key = _compute_key(answer)
    answer.rules_version = compute_rules_version()


def _compute_key(answer: Answer) -> str:
    return hash_question(answer.user_id, classify_question(answer.question_text, answer.employer))

from rolelane.open_questions.models import OpenQuestion  # noqa: F401

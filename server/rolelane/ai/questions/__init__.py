"""Understands the questions on employers' application forms."""

from rolelane.ai.questions.classification import classify_question
from rolelane.ai.questions.question import AnswerScope, AnswerType, Question

__all__ = ["AnswerScope", "AnswerType", "Question", "classify_question"]

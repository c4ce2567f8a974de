"""Roles, skills and company names."""

from rolelane.ai.vocabulary.companies import normalize_company
from rolelane.ai.vocabulary.roles import find_roles
from rolelane.ai.vocabulary.skills import find_skills

__all__ = ["find_roles", "find_skills", "normalize_company"]

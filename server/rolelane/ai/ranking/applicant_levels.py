"""An applicant's level, and the levels of the jobs that suit it."""

from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.experience import has_date_passed
from rolelane.ai.levels import (
    LEVEL_RANKS,
    MIN_MID_YEARS,
    MIN_SENIOR_YEARS,
    Level,
    find_position_level,
    get_level_for_years,
    get_role_level,
    is_beginner_title,
    is_flat_role,
)
from rolelane.ai.ranking.applicant_roles import RoleEvidence

ENTRY_LEVELS = (Level.INTERN, Level.JUNIOR)
# From this many years in a line of work, the next level is suggested too.
PROMOTION_YEARS = {Level.JUNIOR: MIN_MID_YEARS, Level.MID: MIN_SENIOR_YEARS - 1, Level.SENIOR: 8}
# Below this many years, the previous level is suggested too.
SETTLED_YEARS = {Level.MID: MIN_MID_YEARS + 1, Level.SENIOR: 8, Level.EXECUTIVE: 12}


def derive_applicant_level(
    applicant: Applicant, evidence: RoleEvidence, year_count: int, today: date
) -> Level:
    if not evidence.work_item and not applicant.work_items and not applicant.education:
        return Level.MID
    title = evidence.work_item.title if evidence.work_item else ""
    title_level = find_position_level(title, evidence.role)
    if title_level is Level.INTERN or (not title and year_count < MIN_MID_YEARS):
        return Level.INTERN if _is_student(applicant, today) else Level.JUNIOR
    if is_beginner_title(title):
        return Level.JUNIOR
    # In a flat role, years alone make nobody senior.
    counted_years = min(year_count, MIN_MID_YEARS) if is_flat_role(evidence.role) else year_count
    # "Engineer II" is a grade of one employer, and says less than many years do.
    levels = [title_level or Level.JUNIOR, get_level_for_years(counted_years)]
    return max(levels, key=LEVEL_RANKS.__getitem__)


def list_acceptable_levels(role: str, level: Level) -> list[Level]:
    """Return the levels that an applicant would consider."""
    rank = LEVEL_RANKS[level]
    min_rank = (
        LEVEL_RANKS[Level.JUNIOR] if is_flat_role(role) and level is Level.SENIOR else rank - 1
    )
    levels = [item for item in Level if min_rank <= LEVEL_RANKS[item] <= rank + 1]
    return [item for item in levels if item is not Level.INTERN or level is Level.INTERN]


def list_target_levels(role: str, level: Level, year_count: int) -> list[Level]:
    """Return the levels to apply to without asking, which are among the acceptable ones."""
    if level is Level.INTERN:
        return list(ENTRY_LEVELS)
    if is_flat_role(role) and level in (Level.JUNIOR, Level.MID):
        return [Level.JUNIOR, Level.MID]
    if is_flat_role(role) and level is Level.SENIOR:
        return [Level.JUNIOR, Level.MID, Level.SENIOR]
    rank = LEVEL_RANKS[level]
    is_team_role = get_role_level(role) is Level.LEAD
    if is_team_role and level is Level.SENIOR:
        return [Level.SENIOR, Level.LEAD]
    looks_down = year_count < SETTLED_YEARS.get(level, 0) or (
        level is Level.LEAD and not is_team_role
    )
    looks_up = level in PROMOTION_YEARS and year_count >= PROMOTION_YEARS[level]
    return list(Level)[rank - looks_down : rank + looks_up + 1]


def _is_student(applicant: Applicant, today: date) -> bool:
    return any(
        not has_date_passed(entry.end, today) if entry.end else bool(entry.start)
        for entry in applicant.education
    )

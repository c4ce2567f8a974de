"""An applicant's level, and the levels of the jobs that suit it."""

from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.experience import has_date_passed
from rolelane.ai.levels import (
    LEVEL_RANKS,
    MIN_MID_YEARS,
    Level,
    find_position_level,
    get_level_for_years,
    is_beginner_title,
    is_entry_role,
    is_flat_role,
    is_team_manager,
)
from rolelane.ai.ranking.role_evidence import RoleEvidence
from rolelane.ai.vocabulary.roles import tokenize_title

ENTRY_LEVELS = (Level.INTERN, Level.JUNIOR)
# Below this many years, the previous level is a target too, unless the title states the level.
# An executive title is no such statement: at a bank, "Vice President" is a middle rank.
SETTLED_YEARS = {Level.MID: MIN_MID_YEARS + 1, Level.SENIOR: 10, Level.EXECUTIVE: 10}


def derive_applicant_level(
    applicant: Applicant, evidence: RoleEvidence, year_count: int, today: date
) -> Level:
    if not evidence.work_item and not applicant.work_items and not applicant.education:
        return Level.MID
    title = evidence.title
    title_level = find_position_level(title, evidence.role)
    if title_level is Level.INTERN or (not title and year_count < MIN_MID_YEARS):
        return Level.INTERN if _is_student(applicant, today) else Level.JUNIOR
    if is_beginner_title(title):
        return Level.JUNIOR
    # "Engineer II" is a grade of one employer, and says less than many years do.
    levels = [title_level or Level.JUNIOR, get_level_for_years(year_count, evidence.role)]
    return max(levels, key=LEVEL_RANKS.__getitem__)


def list_acceptable_levels(role: str, level: Level) -> list[Level]:
    """Return the levels that an applicant would consider."""
    rank = LEVEL_RANKS[level]
    min_rank = (
        LEVEL_RANKS[Level.JUNIOR] if is_flat_role(role) and level is Level.SENIOR else rank - 1
    )
    levels = [item for item in Level if min_rank <= LEVEL_RANKS[item] <= rank + 1]
    return [item for item in levels if item is not Level.INTERN or level is Level.INTERN]


def list_student_levels(applicant: Applicant, today: date) -> list[Level]:
    """A student applies to junior jobs from the year of graduation."""
    is_graduating = all((entry.end or "")[:4] <= str(today.year) for entry in applicant.education)
    return list(ENTRY_LEVELS) if is_graduating else [Level.INTERN]


def list_target_levels(evidence: RoleEvidence, level: Level, year_count: int) -> list[Level]:
    """Return the levels to apply to without asking, which are among the acceptable ones."""
    is_stated = find_position_level(evidence.title, evidence.role) is level
    if is_flat_role(evidence.role) and level is Level.SENIOR:
        return [Level.MID, Level.SENIOR]
    if is_flat_role(evidence.role) and level in (Level.JUNIOR, Level.MID):
        is_graded = is_stated and not is_entry_role(evidence.role)
        has_one_level = is_graded if level is Level.MID else year_count == 0
        return [level] if has_one_level else [Level.JUNIOR, Level.MID]
    # A deputy also applies to run the team, and a principal engineer also to be a senior one.
    if level is (Level.SENIOR if is_team_manager(evidence.title, evidence.role) else Level.LEAD):
        return [Level.SENIOR, Level.LEAD]
    is_settled = year_count >= SETTLED_YEARS.get(level, 0)
    adds_previous = not is_settled and (level is Level.EXECUTIVE or not is_stated)
    is_ready = year_count >= MIN_MID_YEARS or "manager" in tokenize_title(evidence.title)
    adds_next = level is Level.JUNIOR and is_ready
    rank = LEVEL_RANKS[level]
    return list(Level)[rank - int(adds_previous) : rank + int(adds_next) + 1]


def _is_student(applicant: Applicant, today: date) -> bool:
    return any(
        not has_date_passed(entry.end, today) if entry.end else bool(entry.start)
        for entry in applicant.education
    )

"""Plain descriptions of an employer's form fields. The fill script produces them."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

FieldValue = str | list[str]


class ControlType(StrEnum):
    TEXT = auto()
    TEXTAREA = auto()
    SELECT = auto()
    COMBOBOX = auto()
    RADIO = auto()
    CHECKBOX = auto()
    FILE = auto()
    DATE = auto()


class FieldKind(StrEnum):
    FIRST_NAME = auto()
    LAST_NAME = auto()
    FULL_NAME = auto()
    PREFERRED_NAME = auto()
    EMAIL = auto()
    PHONE = auto()
    PHONE_COUNTRY_CODE = auto()
    STREET_ADDRESS = auto()
    CITY = auto()
    REGION = auto()
    POSTAL_CODE = auto()
    COUNTRY = auto()
    LOCATION = auto()
    LINKEDIN_URL = auto()
    GITHUB_URL = auto()
    WEBSITE_URL = auto()
    RESUME_FILE = auto()
    COVER_LETTER = auto()
    CURRENT_COMPANY = auto()
    CURRENT_TITLE = auto()
    WORK_COMPANY = auto()
    WORK_TITLE = auto()
    WORK_START_DATE = auto()
    WORK_END_DATE = auto()
    WORK_CURRENT = auto()
    WORK_SUMMARY = auto()
    EDUCATION_SCHOOL = auto()
    EDUCATION_DEGREE = auto()
    EDUCATION_FIELD = auto()
    EDUCATION_START_DATE = auto()
    EDUCATION_END_DATE = auto()
    WORK_AUTHORIZATION = auto()
    VISA_SPONSORSHIP = auto()
    DEMOGRAPHIC = auto()
    CONSENT = auto()
    QUESTION = auto()


class ValueSource(StrEnum):
    PROFILE = auto()
    SAVED_ANSWER = auto()
    AI_DRAFT = auto()
    USER = auto()


@dataclass(frozen=True)
class FormField:
    """`entry_index` is the row of a repeated work or education section."""

    field_id: str
    label: str
    control_type: ControlType = ControlType.TEXT
    required: bool = False
    field_kind: FieldKind = FieldKind.QUESTION
    entry_index: int | None = None
    options: Sequence[str] = ()
    max_length: int | None = None
    multiple: bool = False


@dataclass(frozen=True)
class ResolvedValue:
    value: FieldValue
    source: ValueSource

import uuid
from http import HTTPStatus
from typing import Any

from sqlalchemy import select

from rolelane.ai.applicant import Applicant, EducationEntry, WorkAuthorization, WorkEntry
from rolelane.database import db, get_current_time
from rolelane.errors import ApiError
from rolelane.profiles.changes import mark_applicant_changed
from rolelane.profiles.models import Education, Profile, WorkItem
from rolelane.resumes.models import Resume

ENTRY_MODELS = {"work_items": WorkItem, "education": Education}


def load_profile(user_id: uuid.UUID) -> Profile:
    return db.session.get_one(Profile, user_id)


def save_profile(user_id: uuid.UUID, version: int, changes: dict[str, Any]) -> Profile:
    """Apply `changes` if `version` is current. An attribute that `changes` omits is kept."""
    profile = db.session.get_one(Profile, user_id, with_for_update=True, populate_existing=True)
    if version != profile.version:
        raise ApiError(HTTPStatus.CONFLICT, "version_conflict", "Updated on another device")
    for name, value in changes.items():
        if model := ENTRY_MODELS.get(name):
            value = [model(position=index, **entry) for index, entry in enumerate(value)]
        setattr(profile, name, value)
    profile.version += 1
    profile.updated_at = get_current_time()
    mark_applicant_changed(user_id)
    db.session.commit()
    return profile


def load_applicant(user_id: uuid.UUID) -> Applicant:
    profile = load_profile(user_id)
    resume_text = db.session.scalar(select(Resume.text).where(Resume.user_id == user_id))
    return Applicant(
        first_name=profile.first_name,
        last_name=profile.last_name,
        preferred_name=profile.preferred_name,
        email=profile.email,
        phone=profile.phone,
        street_address=profile.street_address,
        city=profile.city,
        region=profile.region,
        postal_code=profile.postal_code,
        country=profile.country,
        links=tuple(profile.links),
        skills=tuple(profile.skills),
        work_items=tuple(
            WorkEntry(item.title, item.company, item.start, item.end, item.current, item.summary)
            for item in profile.work_items
        ),
        education=tuple(
            EducationEntry(item.school, item.degree, item.field, item.start, item.end)
            for item in profile.education
        ),
        work_auth=tuple(WorkAuthorization(**entry) for entry in profile.work_auth),
        resume_text=resume_text or "",
    )

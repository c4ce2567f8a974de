from http import HTTPStatus
from typing import Any

from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.profiles import service
from rolelane.profiles.models import Profile
from rolelane.profiles.schemas import ProfileInputSchema, ProfileSchema

blueprint = Blueprint("profile", __name__)


@blueprint.get("/profile")
@blueprint.response(HTTPStatus.OK, ProfileSchema)
def get_profile() -> Profile:
    """Return the profile. `version` is 0 until the first save."""
    return service.load_profile(get_current_user().id)


@blueprint.put("/profile")
@blueprint.arguments(ProfileInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ProfileSchema)
def update_profile(version: int, **changes: Any) -> Profile:
    """Save the given properties and keep the others. A stale `version` gets 409."""
    return service.save_profile(get_current_user().id, version, changes)

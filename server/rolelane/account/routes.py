from http import HTTPStatus

from rolelane.account.deletion import delete_user
from rolelane.account.export import collect_records
from rolelane.account.schemas import AccountExportSchema
from rolelane.auth.models import User
from rolelane.auth.schemas import UserSchema
from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.database import get_current_time

EXPORT_FORMAT_VERSION = 1

blueprint = Blueprint("account", __name__)


@blueprint.get("/account")
@blueprint.response(HTTPStatus.OK, UserSchema)
def get_account() -> User:
    return get_current_user()


@blueprint.delete("/account")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_account() -> None:
    """Delete every record and file, and end every session."""
    delete_user(get_current_user())


@blueprint.get("/export")
@blueprint.response(HTTPStatus.OK, AccountExportSchema)
def export_account() -> dict[str, object]:
    """Return every record by table. Files are in `records.storedFiles`, in Base64."""
    return {
        "format_version": EXPORT_FORMAT_VERSION,
        "exported_at": get_current_time(),
        "records": collect_records(get_current_user()),
    }

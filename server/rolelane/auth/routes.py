from http import HTTPStatus

from rolelane.auth import codes, rate_limits, schemas, service
from rolelane.auth.models import User
from rolelane.auth.service import SignInResult
from rolelane.auth.tokens import get_current_session_id, get_current_user
from rolelane.blueprint import Blueprint

public_blueprint = Blueprint("auth", __name__, public=True)
blueprint = Blueprint("session", __name__)


@public_blueprint.post("/auth/signup")
@rate_limits.limit_per_client_address
@public_blueprint.arguments(schemas.SignUpRequestSchema, as_kwargs=True)
@public_blueprint.response(HTTPStatus.CREATED, schemas.SignInResultSchema)
def sign_up(email: str, password: str) -> SignInResult:
    return service.create_account(email, password)


@public_blueprint.post("/auth/login")
@rate_limits.limit_per_client_address
@rate_limits.limit_failures_per_email
@public_blueprint.arguments(schemas.SignInRequestSchema, as_kwargs=True)
@public_blueprint.response(HTTPStatus.OK, schemas.SignInResultSchema)
def sign_in(email: str, password: str) -> SignInResult:
    return service.authenticate_password(email, password)


@public_blueprint.post("/auth/code/request")
@rate_limits.limit_per_client_address
@rate_limits.limit_code_requests_per_email
@public_blueprint.arguments(schemas.EmailRequestSchema, as_kwargs=True)
@public_blueprint.response(HTTPStatus.NO_CONTENT)
def request_code(email: str) -> None:
    """Mail a one-time code. The reply is the same for known and unknown addresses."""
    codes.send_code(email)


@public_blueprint.post("/auth/code/verify")
@rate_limits.limit_per_client_address
@rate_limits.limit_failures_per_email
@public_blueprint.arguments(schemas.CodeSignInRequestSchema, as_kwargs=True)
@public_blueprint.response(HTTPStatus.OK, schemas.SignInResultSchema)
def sign_in_with_code(email: str, code: str) -> SignInResult:
    return service.authenticate_code(email, code)


@blueprint.post("/auth/email/verify")
@rate_limits.limit_failures_per_user
@blueprint.arguments(schemas.CodeRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.UserSchema)
def verify_email(code: str) -> User:
    """Verify the signed-in user's address. The password and sessions stay valid."""
    user = get_current_user()
    service.confirm_email(user, code)
    return user


@blueprint.put("/auth/password")
@rate_limits.limit_failures_per_user
@blueprint.arguments(schemas.PasswordRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.UserSchema)
def set_password(new_password: str, current_password: str | None) -> User:
    """Set the password. `currentPassword` is optional for 15 minutes after a sign-in."""
    user = get_current_user()
    service.change_password(user, get_current_session_id(), new_password, current_password)
    return user


@blueprint.post("/auth/logout")
@blueprint.response(HTTPStatus.NO_CONTENT)
def sign_out() -> None:
    service.end_session(get_current_session_id())

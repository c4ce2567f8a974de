"""The blueprint class of every feature."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

import flask_smorest
from flask import Response
from flask_jwt_extended import verify_jwt_in_request
from pydantic.alias_generators import to_camel

from rolelane.rate_limits import limit_per_user

View = TypeVar("View", bound=Callable[..., Any])


class Blueprint(flask_smorest.Blueprint):
    """Requires a bearer token on every route unless `public` is set.

    A view function's name, in camelCase, is its OpenAPI operation ID and its name in the app.
    """

    def __init__(self, name: str, import_name: str, *, public: bool = False) -> None:
        super().__init__(name, import_name)
        self.public = public
        if not public:
            self.before_request(_require_token)

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        register_view = super().route(rule, **options)

        def decorate_view(view: View) -> View:
            security: list[dict[str, list[str]]] = [] if self.public else [{"bearerToken": []}]
            add_documentation = self.doc(operationId=to_camel(view.__name__), security=security)
            register_view(add_documentation(view if self.public else limit_per_user(view)))
            return view

        return decorate_view

    # flask-smorest has no type annotations; these overrides keep decorated views typed.
    def arguments(self, *args: Any, **kwargs: Any) -> Callable[[View], View]:
        return cast(Callable[[View], View], super().arguments(*args, **kwargs))

    def response(self, *args: Any, **kwargs: Any) -> Callable[[View], Callable[..., Response]]:
        return cast(Callable[[View], Callable[..., Response]], super().response(*args, **kwargs))


def _require_token() -> None:
    verify_jwt_in_request()

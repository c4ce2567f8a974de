"""Fills and submits employers' forms in this process's Chromium."""

from collections.abc import Callable
from functools import cache

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.forms import FormRequest, FormResult


class FormBrowser:
    def __init__(self, address_policy: AddressPolicy, chromium_path: str | None = None) -> None:
        self._address_policy = address_policy
        self._chromium_path = chromium_path

    def start(self) -> None:
        """Launch Chromium in the background, so that the first form does not wait for it."""

    def fill_form(self, request: FormRequest) -> FormResult:
        raise NotImplementedError

    def submit_form(self, request: FormRequest, record_press: Callable[[], None]) -> FormResult:
        raise NotImplementedError

    def close(self) -> None:
        """Stop Chromium."""


@cache
def get_form_browser(address_policy: AddressPolicy, chromium_path: str | None) -> FormBrowser:
    """Return this process's browser. Call it only after the worker process has forked."""
    return FormBrowser(address_policy, chromium_path)

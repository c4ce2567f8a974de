"""Fills and submits employers' forms in this process's Chromium."""

import asyncio
import threading
from collections.abc import Callable
from functools import cache

import structlog
from playwright.async_api import Error as PlaywrightError
from playwright.async_api import Page

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.chromium import Chromium
from rolelane.browser.deadline import DeadlineRunner
from rolelane.browser.form_page import FormPage
from rolelane.browser.form_visit import FormVisit
from rolelane.browser.forms import FormOutcome, FormRequest, FormResult, FormStoppedError
from rolelane.browser.proxy import FilteringProxy

logger = structlog.get_logger()


class FormBrowser:
    """Chromium and its proxy run on an event loop thread, so they also work between calls."""

    def __init__(self, address_policy: AddressPolicy, chromium_path: str | None = None) -> None:
        self._proxy = FilteringProxy(address_policy)
        self._chromium = Chromium(self._proxy, chromium_path)
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, name="browser", daemon=True).start()

    def start(self) -> None:
        """Launch Chromium in the background, so that the first form does not wait for it."""
        self._loop.call_soon_threadsafe(self._chromium.prepare_next_page)

    def fill_form(self, request: FormRequest) -> FormResult:
        """Read and fill every step of the form without submitting it."""
        return self._visit_form(request, record_press=None)

    def submit_form(self, request: FormRequest, record_press: Callable[[], None]) -> FormResult:
        """Fill the form, call `record_press`, and press submit once unless that call raises."""
        return self._visit_form(request, record_press)

    def close(self) -> None:
        asyncio.run_coroutine_threadsafe(self._chromium.close(), self._loop).result()
        self._loop.call_soon_threadsafe(self._loop.stop)

    def _visit_form(
        self, request: FormRequest, record_press: Callable[[], None] | None
    ) -> FormResult:
        runner = DeadlineRunner(self._loop, request.timeout_seconds)
        try:
            page, form_page = runner.run(self._open_page())
        except FormStoppedError as error:
            return FormResult(error.outcome)
        except PlaywrightError:
            logger.exception("chromium_launch_failed")
            return FormResult(FormOutcome.BROWSER_CRASH)
        try:
            return FormVisit(request, form_page, runner, record_press).run()
        finally:
            asyncio.run_coroutine_threadsafe(self._chromium.release_page(page), self._loop)

    async def _open_page(self) -> tuple[Page, FormPage]:
        page = await self._chromium.acquire_page()
        return page, FormPage(page, self._proxy)


@cache
def get_form_browser(address_policy: AddressPolicy, chromium_path: str | None) -> FormBrowser:
    """Return this process's browser. Call it only after the worker process has forked."""
    return FormBrowser(address_policy, chromium_path)

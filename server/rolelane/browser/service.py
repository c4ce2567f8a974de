"""Fills and submits employers' forms in this process's Chromium."""

import asyncio
import threading
from collections.abc import Callable, Iterator
from concurrent.futures import Future
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.chromium import Chromium
from rolelane.browser.deadline import DeadlineRunner
from rolelane.browser.fill_script import PageSnapshot
from rolelane.browser.form_page import FormPage
from rolelane.browser.form_visit import FormVisit
from rolelane.browser.forms import FormRequest, FormResult
from rolelane.browser.proxy import FilteringProxy


@dataclass(frozen=True)
class OpenPosting:
    """A posting whose page may still be loading. Call one of its methods, once."""

    page: FormPage
    runner: DeadlineRunner
    first_snapshot: Future[PageSnapshot]

    def fill_form(self, request: FormRequest) -> FormResult:
        """Read and fill every step of the form without submitting it."""
        return FormVisit(request, self.page, self.runner, None).run(self.first_snapshot)

    def submit_form(self, request: FormRequest, record_press: Callable[[], None]) -> FormResult:
        """Fill the form, call `record_press`, and press submit once unless that call raises."""
        return FormVisit(request, self.page, self.runner, record_press).run(self.first_snapshot)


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

    @contextmanager
    def open_posting(self, url: str, timeout_seconds: float) -> Iterator[OpenPosting]:
        """Load `url` in the background. `timeout_seconds` covers loading and filling."""
        runner = DeadlineRunner(self._loop, timeout_seconds)
        page = FormPage(self._chromium, self._proxy)
        first_snapshot = runner.start(page.open(url))
        try:
            yield OpenPosting(page, runner, first_snapshot)
        finally:
            first_snapshot.cancel()
            asyncio.run_coroutine_threadsafe(page.close(), self._loop)

    def close(self) -> None:
        asyncio.run_coroutine_threadsafe(self._chromium.close(), self._loop).result()
        self._loop.call_soon_threadsafe(self._loop.stop)


@cache
def get_form_browser(address_policy: AddressPolicy, chromium_path: str | None) -> FormBrowser:
    """Return this process's browser. Call it only after the worker process has forked."""
    return FormBrowser(address_policy, chromium_path)

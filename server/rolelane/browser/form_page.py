"""An employer's page, operated through the fill script. A fault raises `FormStoppedError`."""

import asyncio
import base64
import json
from collections.abc import Mapping
from contextlib import AsyncExitStack, suppress
from http import HTTPStatus
from typing import Any, cast
from urllib.parse import urlsplit

import structlog
from marshmallow import ValidationError, fields
from playwright.async_api import Error as PlaywrightError
from playwright.async_api import FloatRect, Page, Request

from rolelane.autofill.fields import FieldValue
from rolelane.browser import fill_script
from rolelane.browser.chromium import VIEWPORT, Chromium
from rolelane.browser.fill_script import PageSnapshot, WriteResult
from rolelane.browser.forms import Attachment, FormOutcome, FormStoppedError
from rolelane.browser.page_monitor import PageMonitor
from rolelane.browser.proxy import FilteringProxy
from rolelane.browser.resend_guard import Endpoint

DEFAULT_PORTS = {"http": 80, "https": 443}
SAFE_METHODS = {"GET", "HEAD", "OPTIONS"}
SUBMISSION_RESOURCE_TYPES = {"document", "fetch", "xhr"}
NAVIGATED_ERROR_TEXT = "Execution context was destroyed"
STABLE_PAGE_TIMEOUT_MS = 10_000
ERROR_PAGE_TIMEOUT_MS = 2_000
UPLOAD_TIMEOUT_SECONDS = 20
SCREENSHOT_AREA = FloatRect(x=0, y=0, width=VIEWPORT["width"], height=3_000)
SCREENSHOT_QUALITY = 70

logger = structlog.get_logger()


class PageNavigatedError(Exception):
    """A navigation replaced the document during a call to the fill script."""


class FormPage:
    _page: Page
    _monitor: PageMonitor

    def __init__(self, chromium: Chromium, proxy: FilteringProxy) -> None:
        self._chromium = chromium
        self._proxy = proxy
        self._resources = AsyncExitStack()

    @property
    def http_status(self) -> int:
        return self._monitor.http_status

    async def open(self, url: str) -> PageSnapshot:
        """Try a second page if the first has crashed, as one that waited for a visit can."""
        try:
            return await self._load_in_new_page(url)
        except FormStoppedError as error:
            if error.outcome is not FormOutcome.BROWSER_CRASH:
                raise
        return await self._load_in_new_page(url)

    async def _load_in_new_page(self, url: str) -> PageSnapshot:
        try:
            page = await self._chromium.acquire_page()
        except (PlaywrightError, TimeoutError) as error:
            logger.exception("chromium_launch_failed")
            raise FormStoppedError(FormOutcome.BROWSER_CRASH) from error
        self._resources.push_async_callback(self._chromium.release_page, page)
        self._use_page(page)
        return await self.load_url(url)

    async def close(self) -> None:
        await self._resources.aclose()

    async def load_url(self, url: str) -> PageSnapshot:
        # Other schemes, such as file:, never reach the proxy.
        if url.partition("://")[0].lower() not in DEFAULT_PORTS:
            raise FormStoppedError(FormOutcome.BLOCKED_ADDRESS)
        try:
            await self._page.goto(url, wait_until="domcontentloaded")
        except PlaywrightError as error:
            raise FormStoppedError(await self._classify_failure(is_load_failure=True)) from error
        return await self.wait_for_stable_page()

    async def wait_for_stable_page(self) -> PageSnapshot:
        while True:
            await self._check_document_loaded()
            is_error_page = self.http_status >= HTTPStatus.BAD_REQUEST
            timeout_ms = ERROR_PAGE_TIMEOUT_MS if is_error_page else STABLE_PAGE_TIMEOUT_MS
            with suppress(PageNavigatedError):
                snapshot = await self._read_snapshot("waitForStablePage", {"timeoutMs": timeout_ms})
                # The call may have waited for a navigation and run in the next document.
                await self._check_document_loaded()
                return snapshot

    async def wait_for_requests(
        self, snapshot: PageSnapshot, timeout_seconds: float
    ) -> PageSnapshot:
        """Return `snapshot`, or a later one if the latest write or attachment caused requests."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                while self._monitor.pending_requests:
                    await self._monitor.requests_finished.wait()
                    snapshot = await self.wait_for_stable_page()
                return snapshot
        return await self.wait_for_stable_page()

    async def dismiss_cookie_dialog(self) -> bool:
        return await self._press_button("dismissCookieDialog")

    async def open_application(self) -> PageSnapshot:
        """Press the Apply button, and follow it into a new window if it opens one."""
        popup_task = asyncio.create_task(self._page.wait_for_event("popup"))
        reaction_task = asyncio.create_task(self._press_and_wait("openApplication"))
        try:
            await asyncio.wait([popup_task, reaction_task], return_when=asyncio.FIRST_COMPLETED)
            if not popup_task.done() or popup_task.exception():
                return await reaction_task
        finally:
            popup_task.cancel()
            reaction_task.cancel()
        self._use_page(popup_task.result())
        return await self.wait_for_stable_page()

    async def add_entries(self, work_count: int, education_count: int) -> PageSnapshot:
        with suppress(PageNavigatedError):
            counts = {"work": work_count, "education": education_count}
            await self._call_script([("addEntries", counts)])
            return await self._read_snapshot("inspectPage")
        return await self.wait_for_stable_page()

    async def load_options(self, field_ids: list[str]) -> None:
        """Later snapshots include the options."""
        with suppress(PageNavigatedError):
            await self._call_script([("loadOptions", field_id) for field_id in field_ids])

    async def write_values(self, values: Mapping[str, FieldValue]) -> WriteResult:
        fill_values = {field_id: {"value": value} for field_id, value in values.items()}
        calls: list[tuple[object, ...]] = [
            ("fillForm", fill_values, {"overwrite": True}),
            ("readValues",),
            ("waitForStablePage", {"timeoutMs": STABLE_PAGE_TIMEOUT_MS}),
        ]
        self._monitor.pending_requests.clear()
        try:
            return WriteResult(*await self._call_script(calls, fill_script.FILL_RESULTS))
        except PageNavigatedError:
            return WriteResult({}, {}, await self.wait_for_stable_page())

    async def attach_file(self, field_id: str, attachment: Attachment) -> None:
        """Also wait for the requests that follow: an upload, and often a resume parser."""
        content = base64.b64encode(attachment.content).decode()
        description = {
            "fileKey": field_id,
            "fileName": attachment.file_name,
            "mimeType": attachment.mime_type,
        }
        self._monitor.pending_requests.clear()
        with suppress(PageNavigatedError):
            await self._call_script(
                [
                    ("appendFileChunk", field_id, content),
                    ("attachFile", field_id, description, {"overwrite": True}),
                ]
            )
        await self.wait_for_requests(await self.wait_for_stable_page(), UPLOAD_TIMEOUT_SECONDS)

    async def advance_step(self) -> PageSnapshot:
        return await self._press_and_wait("advanceStep")

    async def prevent_resending(self) -> None:
        self._page.on("request", self._guard_request)
        try:
            # Interception delays each request until `_guard_request` has seen it.
            await self._page.route("**/*", lambda route: route.continue_())
        except PlaywrightError as error:
            raise FormStoppedError(FormOutcome.BROWSER_CRASH) from error

    async def press_submit(self) -> bool:
        # Only a dialog that the press itself opens is accepted: a later one may offer to resend.
        self._monitor.accepts_confirm_dialog = True
        try:
            return await self._press_button("submitForm")
        finally:
            self._monitor.accepts_confirm_dialog = False

    async def take_screenshot(self) -> bytes:
        try:
            return await self._page.screenshot(
                type="jpeg", quality=SCREENSHOT_QUALITY, full_page=True, clip=SCREENSHOT_AREA
            )
        except PlaywrightError as error:
            raise FormStoppedError(FormOutcome.BROWSER_CRASH) from error

    def _use_page(self, page: Page) -> None:
        self._page = page
        self._monitor = PageMonitor(page)

    async def _guard_request(self, request: Request) -> None:
        if request.method in SAFE_METHODS or request.resource_type not in SUBMISSION_RESOURCE_TYPES:
            return
        with (
            self._proxy.resend_guard.guard_request(_parse_endpoint(request.url)) as guarded_request,
            suppress(PlaywrightError),
        ):
            if await request.response():
                guarded_request.response_received.set()

    async def _read_snapshot(self, *call: object) -> PageSnapshot:
        (snapshot,) = await self._call_script([call], fill_script.SNAPSHOT_RESULTS)
        return cast(PageSnapshot, snapshot)

    async def _press_and_wait(self, method: str) -> PageSnapshot:
        await self._press_button(method)
        return await self.wait_for_stable_page()

    async def _press_button(self, method: str) -> bool:
        try:
            return bool(await self._call_script([(method,)]) != [False])
        except PageNavigatedError:
            return True

    async def _call_script(
        self, calls: list[tuple[object, ...]], result_types: fields.Tuple | None = None
    ) -> Any:
        """Run `calls`, each a method name and its arguments, in one round trip."""
        try:
            text = await self._page.evaluate(fill_script.CALL_METHODS_FUNCTION, json.dumps(calls))
            results = json.loads(text)
            return result_types.deserialize(results) if result_types else results
        except (PlaywrightError, ValidationError, ValueError, TypeError, RecursionError) as error:
            if NAVIGATED_ERROR_TEXT in str(error):
                raise PageNavigatedError from error
            logger.warning("fill_script_call_failed", method=calls[0][0], exc_info=error)
            outcome = await self._classify_failure(is_load_failure=self._shows_network_error())
            raise FormStoppedError(outcome) from error

    async def _check_document_loaded(self) -> None:
        if self.http_status >= HTTPStatus.INTERNAL_SERVER_ERROR or self._shows_network_error():
            raise FormStoppedError(await self._classify_failure(is_load_failure=True))

    def _shows_network_error(self) -> bool:
        return self._page.url.startswith("chrome-error:")

    async def _classify_failure(self, *, is_load_failure: bool) -> FormOutcome:
        try:
            # A call can fail before Playwright reports the crash, so ask Chromium for something.
            await self._page.context.cookies()
        except PlaywrightError:
            return FormOutcome.BROWSER_CRASH
        if self._monitor.has_crashed:
            return FormOutcome.BROWSER_CRASH
        if not is_load_failure:
            return FormOutcome.NO_FORM
        if self._proxy.has_refused(_parse_endpoint(self._monitor.requested_url)):
            return FormOutcome.BLOCKED_ADDRESS
        return FormOutcome.UNREACHABLE


def _parse_endpoint(url: str) -> Endpoint:
    parts = urlsplit(url)
    return parts.hostname or "", parts.port or DEFAULT_PORTS.get(parts.scheme, 0)

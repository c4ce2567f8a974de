"""Tracks the events of a page that the fill script cannot observe."""

import asyncio
from contextlib import suppress
from http import HTTPStatus

from playwright.async_api import Dialog, Page, Request, Response
from playwright.async_api import Error as PlaywrightError


class PageMonitor:
    def __init__(self, page: Page) -> None:
        # The URL of the top document's latest request, which may be a redirect hop.
        self.requested_url = page.url
        self.http_status: int = HTTPStatus.OK
        self.has_crashed = False
        self.accepts_confirm_dialog = False
        self.pending_requests: set[Request] = set()
        self.requests_finished = asyncio.Event()

        page.on("request", self._handle_request)
        page.on("response", self._handle_response)
        page.on("requestfinished", self._handle_request_end)
        page.on("requestfailed", self._handle_request_end)
        page.on("dialog", self._handle_dialog)
        page.on("crash", self._handle_crash)

    def _handle_request(self, request: Request) -> None:
        if _is_top_document_request(request):
            self.requested_url = request.url
        elif request.resource_type in {"fetch", "xhr"}:
            self.pending_requests.add(request)
            self.requests_finished.clear()

    def _handle_response(self, response: Response) -> None:
        if _is_top_document_request(response.request):
            self.http_status = response.status

    def _handle_request_end(self, request: Request) -> None:
        self.pending_requests.discard(request)
        if not self.pending_requests:
            self.requests_finished.set()

    async def _handle_dialog(self, dialog: Dialog) -> None:
        is_accepted = dialog.type == "beforeunload" or (
            dialog.type == "confirm" and self.accepts_confirm_dialog
        )
        with suppress(PlaywrightError):
            await (dialog.accept() if is_accepted else dialog.dismiss())

    def _handle_crash(self, _page: Page) -> None:
        self.has_crashed = True


def _is_top_document_request(request: Request) -> bool:
    return request.is_navigation_request() and request.frame.parent_frame is None

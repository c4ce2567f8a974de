"""Runs the browser's coroutines from the caller's thread, within one overall deadline."""

import asyncio
import time
from collections.abc import Coroutine
from concurrent.futures import Future
from typing import Any, TypeVar

from rolelane.browser.forms import FormOutcome, FormStoppedError

Result = TypeVar("Result")


class DeadlineRunner:
    """The timeout is enforced outside Chromium, so it holds while a page's JavaScript spins."""

    def __init__(self, loop: asyncio.AbstractEventLoop, timeout_seconds: float) -> None:
        self._loop = loop
        self.reset_deadline(timeout_seconds)

    def reset_deadline(self, timeout_seconds: float) -> None:
        self._deadline = time.monotonic() + timeout_seconds

    def start(self, coroutine: Coroutine[Any, Any, Result]) -> Future[Result]:
        return asyncio.run_coroutine_threadsafe(self._await_until_deadline(coroutine), self._loop)

    def run(self, coroutine: Coroutine[Any, Any, Result]) -> Result:
        return self.start(coroutine).result()

    async def _await_until_deadline(self, coroutine: Coroutine[Any, Any, Result]) -> Result:
        try:
            async with asyncio.timeout(self._deadline - time.monotonic()):
                return await coroutine
        except TimeoutError as error:
            raise FormStoppedError(FormOutcome.TIMEOUT) from error

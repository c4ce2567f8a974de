"""One long-running Chromium that provides pages, each in a new context."""

import asyncio
import math
import os
import shutil
import time
from contextlib import AsyncExitStack, suppress

from playwright.async_api import Browser, Page, ViewportSize, async_playwright
from playwright.async_api import Error as PlaywrightError

from rolelane.browser.fill_script import WARM_UP_FUNCTION, load_init_script
from rolelane.browser.proxy import FilteringProxy

VIEWPORT = ViewportSize(width=820, height=900)
PAGE_CREATION_TIMEOUT_SECONDS = 60
# A visit that starts this soon after the previous one implies that more are waiting.
MAX_BACKLOG_IDLE_SECONDS = 0.2
DISABLED_FEATURES = [
    # Each context would start renderers that nothing uses, which triples its CPU time.
    "SpareRendererForSitePerProcess",
    "WebUIOmniboxAimPopup",
    "WebUIOmniboxPopup",
    # Chromium would send the signature of each form to Google.
    "AutofillServerCommunication",
    # Chromium reads only the last --disable-features, so these repeat Playwright's own.
    "AimEnabled",
    "AvoidCorsURLLoaderRestartOnRedirect",
    "AvoidUnnecessaryBeforeUnloadCheckSync",
    "DestroyProfileOnBrowserClose",
    "HttpsFirstBalancedModeAutoEnable",
    "HttpsUpgrades",
    "MediaRouter",
    "NetworkTimeServiceQuerying",
    "OptimizationHints",
    "PaintHolding",
    "PreconnectToSearch",
]
V8_FLAGS = [
    "--max-old-space-size=512",
    # A visit ends before optimized code repays its compilation, or the heap and caches adapt.
    "--disable-optimizing-compilers",
    "--min-semi-space-size=8",
    "--no-lazy-feedback-allocation",
]
CHROMIUM_ARGUMENTS = [
    f"--disable-features={','.join(DISABLED_FEATURES)}",
    # The proxy carries TCP only, and UDP would bypass it.
    "--disable-quic",
    "--webrtc-ip-handling-policy=disable_non_proxied_udp",
    f"--js-flags={' '.join(V8_FLAGS)}",
    # Headless Chromium still draws each context's window, with its animations.
    "--animation-duration-scale=0",
    "--force-prefers-reduced-motion",
]
# The worker's other variables hold secrets, and Chromium runs untrusted pages.
INHERITED_VARIABLES = ("PATH", "HOME", "LANG", "TZ", "TMPDIR", "LD_LIBRARY_PATH")


class Chromium:
    """Every method must run on the same event loop."""

    def __init__(self, proxy: FilteringProxy, executable_path: str | None) -> None:
        self._proxy = proxy
        self._executable_path = shutil.which(executable_path or "chromium")
        if self._executable_path is None:
            raise FileNotFoundError("chromium is neither on PATH nor at CHROMIUM_PATH")
        self._init_script = load_init_script()
        self._resources = AsyncExitStack()
        self._lock = asyncio.Lock()
        self._browser: Browser | None = None
        self._next_page: asyncio.Task[Page] | None = None
        self._release_time = -math.inf
        self._has_backlog = False

    def prepare_next_page(self) -> asyncio.Task[Page]:
        """Start creating a page in the background: that takes longer than loading a form."""
        self._next_page = self._next_page or asyncio.create_task(self._create_page())
        return self._next_page

    async def acquire_page(self) -> Page:
        """The page can have crashed since it was prepared."""
        self._has_backlog = time.monotonic() - self._release_time < MAX_BACKLOG_IDLE_SECONDS
        async with self._lock:
            task = self.prepare_next_page()
            # Unlike `await task`, this leaves a launch running when the caller's deadline passes.
            await asyncio.wait([task])
            self._next_page = None
        page = task.result()
        if self._has_backlog:
            self.prepare_next_page()
        return page

    async def release_page(self, page: Page) -> None:
        self._release_time = time.monotonic()
        self.prepare_next_page()
        await _close_context(page)

    async def close(self) -> None:
        if self._next_page:
            await asyncio.gather(self._next_page, return_exceptions=True)
        await self._stop_browser()

    async def _create_page(self) -> Page:
        if self._browser:
            with suppress(PlaywrightError, TimeoutError):
                return await self._open_context(self._browser)
        await self._stop_browser()
        self._browser = await self._launch_browser()
        return await self._open_context(self._browser)

    async def _open_context(self, browser: Browser) -> Page:
        async with asyncio.timeout(PAGE_CREATION_TIMEOUT_SECONDS):
            context = await browser.new_context(
                viewport=VIEWPORT, locale="en-US", accept_downloads=False, service_workers="block"
            )
            # The deadline of the visit replaces Playwright's timeout for each call.
            context.set_default_timeout(0)
            await context.add_init_script(self._init_script)
            page = await context.new_page()
            # Calls on a closed context fail in a way that `FormPage` recognizes as a crash.
            page.on("crash", _close_context)
            # A warm-up would delay a visit that is running, or that holds the lock and waits.
            if not (self._has_backlog or self._lock.locked()):
                await page.evaluate(WARM_UP_FUNCTION)
            return page

    async def _launch_browser(self) -> Browser:
        proxy_server = await self._proxy.start_server()
        self._resources.callback(proxy_server.close)
        proxy_host, proxy_port = proxy_server.sockets[0].getsockname()
        # Playwright's driver stops Chromium when it exits, and exits when this process does.
        playwright = await self._resources.enter_async_context(async_playwright())
        return await playwright.chromium.launch(
            executable_path=self._executable_path,
            args=CHROMIUM_ARGUMENTS,
            env={name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ},
            # Chromium refuses to start its sandbox as root.
            chromium_sandbox=os.geteuid() != 0,
            # "<-loopback>" removes the built-in exception for loopback and link-local addresses.
            proxy={"server": f"socks5://{proxy_host}:{proxy_port}", "bypass": "<-loopback>"},
        )

    async def _stop_browser(self) -> None:
        self._browser = None
        await self._resources.aclose()


async def _close_context(page: Page) -> None:
    with suppress(PlaywrightError):
        await page.context.close()

document.addEventListener('input', () => {
  for (;;) {
    // Blocks the renderer's main thread until the page is closed.
  }
});

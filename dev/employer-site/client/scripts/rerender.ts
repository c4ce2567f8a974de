// Late hydration replaces the form once, which drops its values and its file.
document.querySelector('[type=file]')?.addEventListener('change', () => {
  const form = document.forms[0];
  const markup = form.innerHTML;
  setTimeout(() => {
    form.innerHTML = markup;
  });
});

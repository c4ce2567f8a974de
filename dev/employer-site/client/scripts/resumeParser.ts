// Any uploaded file is parsed, and the parser's wrong result overwrites the name fields.
document.querySelectorAll('[type=file]').forEach(input =>
  input.addEventListener('change', async () => {
    const response = await fetch('/_parsed-resume');
    const values: Record<string, string> = await response.json();
    for (const [name, value] of Object.entries(values)) {
      document.querySelector<HTMLInputElement>(`[name=${name}]`)!.value = value;
    }
  }),
);

const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt'];

const LANGUAGE_CODE = /^[a-z]{2}\b/;

/** Returns the supported languages and the one that the page declares. */
export function listPageLanguages(): string[] {
  const pageLanguage = LANGUAGE_CODE.exec(document.documentElement.lang) ?? [];
  return [...new Set([...LANGUAGES, ...pageLanguage])];
}

/** Defers `build` to the first call: creating `Intl` objects takes milliseconds. */
export function buildOnce<Result>(build: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= build());
}

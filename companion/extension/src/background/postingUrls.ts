const TRAILING_SLASH = /\/?$/;

/** True for the posting's page and the pages below it. One origin can host many employers' postings. */
export function belongsToPosting(pageUrl: string, postingUrl: string): boolean {
  const page = new URL(pageUrl);
  const posting = new URL(postingUrl);
  const hasOtherParameter = [...posting.searchParams].some(
    ([name, value]) =>
      page.searchParams.has(name) && !page.searchParams.has(name, value),
  );
  return (
    page.origin === posting.origin &&
    `${page.pathname}/`.startsWith(
      posting.pathname.replace(TRAILING_SLASH, '/'),
    ) &&
    !hasOtherParameter
  );
}

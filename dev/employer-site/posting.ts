import type { Request } from 'express';

const DEFAULT_TITLE = 'Product Designer';

export interface Posting {
  formType: string;
  company: string;
  postingId: string;
  companyName: string;
  title: string;
  location: string | null;
  /** Returns the root-relative URL of one of this posting's pages, such as `/apply`. */
  buildUrl: (pagePath: string) => string;
}

function formatCompanyName(slug: string): string {
  return slug
    .split('-')
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** A posting is described by its URL alone, so the site needs no list of jobs. */
export function parsePosting(
  request: Request,
  replacedFormTypes: Map<string, string>,
): Posting {
  const postingId = String(request.params.postingId);
  const company = String(request.params.company);
  const { search, searchParams } = new URL(
    request.originalUrl,
    `http://${request.host}`,
  );
  const { baseUrl } = request;
  return {
    formType:
      replacedFormTypes.get(postingId) ?? String(request.params.formType),
    company,
    postingId,
    companyName: formatCompanyName(company),
    title: searchParams.get('title') ?? DEFAULT_TITLE,
    location: searchParams.get('location'),
    buildUrl: pagePath => baseUrl + pagePath + search,
  };
}

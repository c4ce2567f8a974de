import { z } from 'zod';
import type { JobLinkInput } from '../../../../src/api/generated';

const MAX_TITLE_LENGTH = 300;
const MAX_COMPANY_LENGTH = 200;
const TITLE_AT_COMPANY = /^(?:Job Application for )?(.+) (?:at|@) (.+)$/;

const jobPostingSchema = z.object({
  '@type': z.literal('JobPosting'),
  title: z.string(),
  hiringOrganization: z.object({ name: z.string() }),
});

/** Serialized and run in the tab. */
function readStructuredData(): unknown[] {
  return [
    ...document.querySelectorAll('script[type="application/ld+json"]'),
  ].flatMap(script => {
    try {
      return JSON.parse(script.textContent);
    } catch {
      return [];
    }
  });
}

/** Names the tab's job from its schema.org data, or else from its title. Drafts quote both names. */
export async function describeJobLink(tabId: number): Promise<JobLinkInput> {
  const { url = '', title: tabTitle = '' } = await chrome.tabs.get(tabId);
  const [{ result }] = await chrome.scripting.executeScript({
    target: { tabId },
    func: readStructuredData,
  });
  const posting = result
    ?.map(item => jobPostingSchema.safeParse(item).data)
    .find(Boolean);
  const [, title = tabTitle, company = ''] =
    TITLE_AT_COMPANY.exec(tabTitle) ?? [];
  return {
    url,
    title: (posting?.title ?? title).slice(0, MAX_TITLE_LENGTH),
    company: (posting?.hiringOrganization.name ?? company).slice(
      0,
      MAX_COMPANY_LENGTH,
    ),
  };
}

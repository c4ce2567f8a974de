import React from 'react';
import { Notice } from '../components/Notice';
import type { PageProps } from './sendPage';

export function JobDescription({ posting }: Pick<PageProps, 'posting'>) {
  return (
    <article>
      <h2>About the role</h2>
      <p>
        As our next {posting.title}, you will join a small team at{' '}
        {posting.companyName} that owns its work from the first idea to the
        result that customers see.
      </p>
      <h3>What you will do</h3>
      <ul>
        <li>Plan and deliver work with colleagues across the company</li>
        <li>Listen to customers and act on what you learn</li>
        <li>Leave our tools and processes better than you found them</li>
      </ul>
      <h3>What we offer</h3>
      <ul>
        <li>Health cover for you and your family</li>
        <li>28 days of paid leave and a yearly learning budget</li>
      </ul>
    </article>
  );
}

export function DescriptionPage({ posting, form }: PageProps) {
  return (
    <>
      <JobDescription posting={posting} />
      <div className="row actions">
        <a
          className="button"
          href={posting.buildUrl('/apply')}
          target={form.entryPage === 'popup' ? '_blank' : undefined}
        >
          Apply now
        </a>
      </div>
    </>
  );
}

export function EmbeddingPage({
  posting,
  embedUrl,
}: PageProps & { embedUrl: string }) {
  return (
    <>
      <JobDescription posting={posting} />
      <iframe
        className="embedded-form"
        title="Job application form"
        src={embedUrl + posting.buildUrl('/apply')}
      />
    </>
  );
}

export function ClosedPage() {
  return (
    <Notice title="This job is no longer open">
      We are no longer accepting applications for this position.
    </Notice>
  );
}

export function ServerErrorPage() {
  return (
    <Notice title="Something went wrong">
      Our careers site had a problem. Please try again later.
    </Notice>
  );
}

export function CareersHomePage() {
  return (
    <Notice title="Do the best work of your career">
      We add new roles every week, in every part of the company.
    </Notice>
  );
}

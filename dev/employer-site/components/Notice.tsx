import React, { type PropsWithChildren } from 'react';

export function Notice({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <div className="notice">
      <h2>{title}</h2>
      <p>{children}</p>
    </div>
  );
}

export function Confirmation() {
  return (
    <div className="success" role="status">
      <Notice title="Thank you for applying">
        Your application has been received. Our hiring team will be in touch
        within two weeks.
      </Notice>
    </div>
  );
}

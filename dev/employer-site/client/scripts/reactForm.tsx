import React from 'react';
import { createRoot } from 'react-dom/client';
import { ReactForm, type ReactFormProps } from '../ReactForm';

const container = document.getElementById('application')!;
const props: ReactFormProps = JSON.parse(container.dataset.props!);
const usesShadowRoot = container.dataset.renderer === 'shadow';

createRoot(
  usesShadowRoot ? container.attachShadow({ mode: 'open' }) : container,
).render(
  <>
    {usesShadowRoot && <link rel="stylesheet" href="/_assets/site.css" />}
    <ReactForm {...props} />
  </>,
);

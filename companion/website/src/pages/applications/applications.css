.counters {
  display: flex;
  flex: 1 1 528px;
  gap: var(--spacing-xs);
  padding: var(--spacing-xs);
  border-radius: var(--spacing-lg);
  background: var(--color-headerInset);
  button {
    flex: auto;
    padding-block: 6px;
    border-radius: var(--radius-button);
    font: var(--font-micro);
  }
  button:hover {
    background: var(--color-headerHighlight);
  }
  button[aria-pressed='true'] {
    background: var(--color-selectedSegment);
    color: var(--color-onSelectedSegment);
  }
  strong {
    font: var(--font-title);
  }
  @media (width >= 600px) {
    button {
      flex: 1;
    }
  }
}

.application-list {
  padding: 0;
  overflow: hidden;
  li + li {
    border-top: 1px solid var(--color-border);
  }
}
.application-row {
  display: grid;
  grid-template-columns: auto 1fr auto auto;
  align-items: center;
  gap: var(--spacing-sm) var(--spacing-md);
  padding: var(--spacing-lg) var(--gutter);
  outline-offset: -4px;
  &:hover {
    background: var(--color-screen);
  }
  h3 {
    font: var(--font-subheading);
  }
  > .icon {
    color: var(--color-secondaryText);
  }
  @media (width >= 600px) {
    time {
      min-width: 76px;
      text-align: right;
    }
  }
  @media (width < 600px) {
    grid-template-columns: auto 1fr auto;
    > p {
      grid-area: 2 / 2;
    }
  }
}

.receipt-field {
  display: grid;
  grid-template-columns: 2fr 3fr 112px;
  align-items: baseline;
  gap: 2px var(--spacing-lg);
  > :last-child {
    text-align: right;
  }
  @media (width < 600px) {
    grid-template-columns: 1fr auto;
    dt {
      font: var(--font-caption);
    }
    dt + dd {
      grid-area: 2 / 1 / 3 / 3;
    }
  }
}

.timeline {
  li {
    align-items: start;
  }
  .icon {
    color: var(--tone);
  }
}

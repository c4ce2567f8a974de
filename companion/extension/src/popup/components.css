.card {
  padding: 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.icon {
  flex: none;
  font: 18px/1 MaterialDesignIcons;
  &::before {
    content: attr(data-glyph);
  }
  [open] > summary > & {
    rotate: 180deg;
  }
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-button);
  font: var(--font-label);
  .icon {
    font-size: 21px;
  }
}

.button,
.icon-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  border-radius: var(--radius-button);
  font: var(--font-control);
  &:hover {
    opacity: 0.88;
  }
  &:active {
    opacity: 0.65;
  }
}

.button-primary {
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font: var(--font-label);
}

.button-tinted {
  background: var(--color-linkTint);
  color: var(--color-link);
}

.button-text {
  margin-block: calc(-1 * var(--spacing-sm));
  color: var(--color-link);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: var(--spacing-xs);
  padding: 3px 9px;
  border-radius: var(--radius-pill);
  font: var(--font-micro);
  .icon {
    font-size: 13px;
  }
}

.alert {
  padding: 10px var(--spacing-md);
  border-radius: var(--radius-button);
  font: var(--font-caption);
}

.activity {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-height: 44px;
  color: var(--color-secondaryText);
  font: var(--font-control);
}

.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  @media (prefers-reduced-motion: no-preference) {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.skeleton {
  border-radius: var(--radius-button);
  background: var(--color-border);
}

.skeleton-line {
  max-width: 50%;
  height: 14px;
}

.field {
  display: grid;
  gap: var(--spacing-xs);
  font: var(--font-control);
  input {
    width: 100%;
    height: 46px;
    padding-inline: 14px;
    border: 1px solid var(--color-controlOutline);
    border-radius: var(--radius-input);
    outline-offset: -1px;
    background: var(--color-card);
    color: inherit;
    font: var(--font-body);
  }
  ::placeholder {
    color: var(--color-secondaryText);
  }
  .code {
    font: var(--font-title);
    letter-spacing: 0.5em;
    text-align: center;
  }
}

.counts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--spacing-sm) 6px;
  h3 {
    margin-right: auto;
  }
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  appearance: none;
  &::-webkit-progress-bar {
    background: var(--color-inset);
  }
  &::-webkit-progress-value {
    border-radius: var(--radius-pill);
    background: var(--color-primary);
  }
}

.field-list {
  display: grid;
  gap: var(--spacing-sm);
}

.field-item {
  border-radius: var(--radius-button);
  > button {
    gap: var(--spacing-sm);
    width: 100%;
    padding: 13px var(--spacing-md);
    border-radius: inherit;
  }
}

.field-label {
  font: var(--font-control);
}

.field-value {
  color: var(--color-text);
  font: var(--font-caption);
  -webkit-line-clamp: 3;
}

.evidence {
  margin-top: -6px;
  padding: 0 var(--spacing-md) var(--spacing-md) 38px;
  font: var(--font-caption);
  blockquote {
    margin-top: var(--spacing-sm);
    padding-left: var(--spacing-sm);
    border-left: 2px solid var(--color-ai);
    color: var(--color-text);
  }
}

.details {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-sm);
  margin-top: var(--spacing-md);
  padding-top: var(--spacing-md);
  border-top: 1px solid var(--color-border);
  font: var(--font-caption);
  .icon {
    width: 40px;
    color: var(--color-secondaryText);
    text-align: center;
  }
}

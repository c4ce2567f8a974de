input:where(:not([type='checkbox'], [type='radio'], [hidden])),
select,
textarea {
  display: block;
  width: 100%;
  min-height: 46px;
  padding: 11px 14px;
  border: 1px solid var(--color-controlOutline);
  border-radius: var(--radius-input);
  background-color: var(--color-card);
  color: var(--color-text);
  font: inherit;
  &::placeholder {
    color: var(--color-secondaryText);
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    --focus-color: var(--color-error);
    border-color: var(--color-error);
  }
  /* Safari on iOS zooms in on a control with smaller text. */
  @media (pointer: coarse) {
    font-size: 16px;
  }
}
textarea {
  min-height: 132px;
  max-height: 40vh;
  resize: vertical;
  field-sizing: content;
  &.short {
    min-height: 46px;
  }
}
select {
  appearance: none;
  padding-right: var(--spacing-xxl);
  background: var(--color-card) url('./chevron.svg') no-repeat right 10px
    center / 20px;
}

.field {
  border: 0;
  > label,
  > legend {
    display: block;
    margin-bottom: 6px;
    font: var(--font-control);
  }
  > small:not(:empty) {
    margin-top: var(--spacing-xs);
  }
}
.field-error {
  color: var(--color-error);
}
.field-grid {
  display: grid;
  gap: var(--spacing-lg);
  @media (width >= 600px) {
    grid-template-columns: 1fr 1fr;
  }
}
.control {
  position: relative;
  &:has(button) input {
    padding-right: 44px;
  }
  button {
    position: absolute;
    inset: 1px 1px 1px auto;
  }
}
.date-controls {
  display: grid;
  grid-template-columns: 5fr 3fr;
  gap: var(--spacing-sm);
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  padding: var(--spacing-md) 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
  cursor: pointer;
  &:has(:checked) {
    border-color: var(--color-link);
    background: var(--color-linkTint);
  }
  input {
    flex: none;
    width: 18px;
    height: 18px;
    accent-color: var(--color-primary);
  }
}

.chip {
  display: flex;
  align-items: center;
  padding-left: var(--spacing-lg);
  border-radius: var(--radius-pill);
  background: var(--color-inset);
  button {
    border-radius: inherit;
  }
  .icon {
    width: 16px;
  }
}

summary {
  padding-block: var(--spacing-md);
  color: var(--color-link);
  font: var(--font-control);
  cursor: pointer;
}

progress {
  appearance: none;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-inset);
  &::-webkit-progress-bar {
    background: none;
  }
  &::-webkit-progress-value {
    background: var(--color-primary);
  }
  &::-moz-progress-bar {
    background: var(--color-primary);
  }
}

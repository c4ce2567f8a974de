button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:is(button, a):active {
  opacity: 0.75;
}

.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-width: 44px;
  min-height: 44px;
  border-radius: var(--radius-button);
  transition: box-shadow 120ms;
  &:hover {
    box-shadow: inset 0 0 0 100px
      color-mix(in srgb, currentColor 8%, transparent);
  }
  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
  &[aria-busy='true'] .icon {
    animation: spin 800ms linear infinite;
  }
  &.header {
    background: var(--color-headerInset);
    color: var(--color-onPrimary);
  }
}
.button {
  padding: 0 var(--spacing-lg);
  color: var(--color-link);
  font: var(--font-label);
  &.primary {
    background: var(--color-primary);
    color: var(--color-onPrimary);
  }
  &.danger {
    background: var(--color-danger);
    color: var(--color-onPrimary);
  }
  &.tinted {
    background: var(--color-linkTint);
  }
  &.outline {
    border: 1px solid;
  }
  :is(.notice, dd) & {
    margin-left: calc(-1 * var(--spacing-lg));
  }
}
.icon-button {
  color: var(--color-secondaryText);
}
.icon-buttons {
  display: flex;
  flex: none;
  margin-right: calc(-1 * var(--spacing-sm));
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--spacing-sm);
}
.actions-label {
  margin-right: auto;
}

@media (width < 600px) {
  dialog .actions-label {
    width: 100%;
  }
  dialog .actions .button {
    flex-grow: 1;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

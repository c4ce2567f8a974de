.card {
  padding: var(--gutter);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  color: var(--color-text);
}
.divided > * + * {
  margin-top: var(--spacing-md);
  padding-top: var(--spacing-md);
  border-top: 1px solid var(--color-border);
}

.tile,
.badge,
.notice {
  background: var(--tint);
  color: var(--tone);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-button);
  font: var(--font-subheading);
  .icon {
    width: 24px;
    height: 24px;
  }
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-xs);
  max-width: 100%;
  padding: var(--spacing-xs) 10px;
  border-radius: var(--radius-button);
  font: var(--font-micro);
  font-size: 12px;
  .icon {
    width: 14px;
    height: 14px;
  }
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
}
.notice {
  display: flex;
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-lg);
  border-radius: var(--radius-card);
  p {
    color: var(--color-text);
  }
}

.toast {
  position: fixed;
  z-index: 3;
  inset: auto var(--spacing-lg) var(--bottom-inset);
  display: flex;
  justify-content: center;
  pointer-events: none;
  .notice {
    background: var(--color-toast);
    box-shadow: var(--shadow-floating);
    animation: enter 180ms ease-out;
  }
  body:has(.save-bar) & {
    inset-block: var(--spacing-lg) auto;
  }
}

dialog {
  width: 560px;
  max-width: calc(100% - var(--spacing-xl));
  margin: auto;
  padding: var(--spacing-xl) var(--spacing-xl) 0;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
  scroll-padding-bottom: 96px;
  overscroll-behavior: contain;
  animation: enter 180ms ease-out;
  &::backdrop {
    background: var(--color-backdrop);
  }
  h2 {
    font: var(--font-title);
  }
  footer {
    position: sticky;
    bottom: 0;
    padding-block: var(--spacing-sm) var(--spacing-xl);
    background: var(--color-card);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--spacing-sm);
  padding-block: 56px;
  text-align: center;
  p,
  progress {
    max-width: 380px;
  }
  .button,
  progress {
    margin-top: var(--spacing-md);
  }
}
.illustration {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: 190px;
  margin-bottom: var(--spacing-xxl);
  padding: var(--spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-tabBar);
  background: var(--color-card);
  box-shadow:
    0 13px 0 -5px var(--color-linkTint),
    0 25px 0 -10px var(--color-inset);
}
.placeholder-lines {
  display: grid;
  flex: 1;
  gap: var(--spacing-sm);
  max-width: 360px;
  &::before,
  &::after {
    content: '';
    height: 10px;
    border-radius: var(--radius-pill);
    background: var(--color-border);
  }
  &::after {
    width: 60%;
  }
}
.skeleton {
  animation: pulse 800ms alternate infinite;
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.auth {
  display: grid;
  > header {
    display: flex;
    flex-direction: column;
    justify-content: center;
    gap: var(--spacing-xl);
    padding: var(--spacing-xxl) var(--spacing-xl);
    border-radius: 0 0 var(--radius-header) var(--radius-header);
    background: var(--color-header);
    color: var(--color-onPrimary);
  }
  > main {
    width: min(100%, 432px);
    margin: auto;
    padding: var(--spacing-xl);
  }
  main > small {
    text-align: center;
  }
  hgroup {
    display: grid;
    gap: var(--spacing-xs);
    margin-bottom: var(--spacing-sm);
  }

  @media (width < 960px) {
    > header > ul {
      display: none;
    }
  }
  @media (width >= 960px) {
    grid-template-columns: 1fr 1fr;
    min-height: 100dvh;
    padding: var(--spacing-lg);
    > header {
      gap: var(--spacing-xxl);
      padding-inline: max(var(--spacing-xxl), calc(50% - 210px));
      border-radius: var(--radius-header);
    }
    .tagline {
      font-size: 40px;
      line-height: 50px;
    }
  }
}
.tagline {
  font: var(--font-display);
  white-space: pre-line;
}
.auth-picture {
  border-radius: var(--radius-tabBar);
  box-shadow: 0 18px 0 -8px var(--color-headerHighlight);
  margin-bottom: var(--spacing-md);
}

.field-with-action {
  position: relative;
  > .button {
    position: absolute;
    top: -18px;
    right: 0;
    padding: var(--spacing-md) 0 0;
    box-shadow: none;
    font: var(--font-control);
  }
}
.code-input {
  font: var(--font-title);
  letter-spacing: 0.5em;
  text-align: center;
}

.profile-sidebar {
  nav {
    padding: var(--spacing-sm);
  }
  a {
    padding: var(--spacing-md) var(--spacing-lg);
    border-radius: var(--radius-button);
    font: var(--font-label);
  }
  a:hover {
    background: var(--color-inset);
  }
  .icon {
    color: var(--color-link);
  }

  @media (width < 960px) {
    nav {
      display: none;
    }
  }
  @media (width >= 960px) {
    position: sticky;
    top: var(--spacing-xl);
  }
}

.profile-section {
  display: grid;
  align-items: center;
  gap: var(--spacing-lg);
  @media (width >= 600px) {
    grid-template-columns: 1fr auto;
    > div {
      grid-column: 1 / -1;
    }
    > .button {
      grid-area: 1 / 2;
    }
    .entry-detail {
      padding-left: 56px;
    }
  }
}
.achievements {
  margin-left: var(--spacing-lg);
  list-style: disc;
}
.empty-section {
  padding: var(--spacing-lg);
  border-radius: var(--radius-card);
  background: var(--color-inset);
  color: var(--color-secondaryText);
  text-align: center;
}

.save-bar {
  position: sticky;
  bottom: var(--bottom-inset);
  gap: var(--spacing-md);
  padding-block: var(--spacing-md);
  border-color: var(--color-link);
  box-shadow: var(--shadow-floating);
  animation: enter 180ms ease-out;
}

:root {
  --gutter: var(--spacing-xl);
  --bottom-inset: var(--spacing-xl);
}

.container {
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  font: var(--font-title);
  svg {
    width: 44px;
    border-radius: var(--radius-button);
    background: var(--color-headerHighlight);
  }
}

.site-header,
.page-header {
  --focus-color: var(--color-onPrimary);
  background: var(--color-header);
  color: var(--color-onPrimary);
  > .container {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--spacing-lg);
    padding-block: var(--spacing-lg);
  }
}
.site-header nav {
  display: flex;
  padding: var(--spacing-xs);
  a {
    display: flex;
    align-items: center;
  }
}

.page-header {
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  > .container {
    flex-wrap: wrap;
    padding-bottom: calc(var(--gutter) + var(--spacing-sm));
  }
  .tile {
    width: 56px;
    height: 56px;
    border-radius: 50%;
    background: var(--color-selectedSegment);
    color: var(--color-onSelectedSegment);
    font: var(--font-heading);
  }
}
.page-title {
  flex: 1000 1 340px;
  gap: var(--spacing-lg);
}
.page-content {
  display: flex;
  flex-direction: column;
  gap: var(--gutter);
  padding-block: var(--gutter) calc(var(--bottom-inset) + var(--spacing-xl));
}

.columns {
  display: grid;
  align-items: start;
  gap: var(--gutter);
}

@media (width >= 960px) {
  .site-header nav {
    border-radius: var(--radius-pill);
    background: var(--color-headerInset);
    a {
      gap: var(--spacing-sm);
      height: 44px;
      padding-inline: var(--spacing-lg) 20px;
      border-radius: inherit;
      font: var(--font-label);
    }
    a:hover {
      background: var(--color-headerHighlight);
    }
    a[aria-current] {
      background: var(--color-selectedSegment);
      color: var(--color-onSelectedSegment);
    }
  }
  .columns {
    grid-template-columns: 1fr 320px;
    &.sidebar-first {
      grid-template-columns: 280px 1fr;
    }
  }
}

@media (width < 960px) {
  :root {
    --gutter: var(--spacing-lg);
    --bottom-inset: 88px;
  }
  .site-header nav {
    --focus-color: var(--color-link);
    position: fixed;
    z-index: 2;
    inset: auto var(--spacing-md) var(--spacing-md);
    max-width: 480px;
    margin-inline: auto;
    border: 1px solid var(--color-border);
    border-radius: var(--radius-tabBar);
    background: var(--color-card);
    box-shadow: var(--shadow-floating);
    color: var(--color-secondaryText);
    a {
      flex: auto;
      flex-direction: column;
      gap: 2px;
      padding-block: 6px;
      border-radius: var(--spacing-lg);
      font: var(--font-micro);
    }
    a[aria-current] {
      background: var(--color-linkTint);
      color: var(--color-link);
    }
    .icon {
      width: 24px;
      height: 24px;
    }
  }
  .page-header > .container {
    padding-top: var(--spacing-xs);
  }
}

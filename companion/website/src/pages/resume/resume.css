.resume-card {
  display: grid;
  gap: var(--spacing-lg);
  > .row h2 {
    font: var(--font-subheading);
  }
  .badge {
    margin-right: auto;
  }
  @media (width >= 600px) {
    grid-template-columns: 1fr auto;
  }
}

.drop-zone {
  > .card {
    border: 1px dashed var(--color-controlOutline);
    box-shadow: none;
  }
  @media (pointer: coarse) {
    small {
      display: none;
    }
  }
  &[data-active='true'] > .card {
    border-color: var(--color-link);
    background: var(--color-linkTint);
  }
}

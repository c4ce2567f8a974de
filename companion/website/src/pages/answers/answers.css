.search-controls {
  flex: 1 1 528px;
}
.search-field {
  position: relative;
  flex: 1;
  .icon {
    position: absolute;
    inset: 0 auto 0 14px;
    margin: auto;
    color: var(--color-secondaryText);
  }
  input {
    padding-left: 44px;
    border-color: transparent;
  }
  input:focus-visible {
    outline-offset: 2px;
  }
}

.answer-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 380px), 1fr));
  gap: var(--spacing-lg);
}
.answer-card {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-sm);
  padding-bottom: var(--spacing-md);
  > h2 {
    font: var(--font-subheading);
  }
  > :is(h2, p) {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 5;
  }
  > footer {
    margin-top: auto;
  }
}

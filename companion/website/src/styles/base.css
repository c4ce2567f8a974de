@font-face {
  font-family: Poppins-Regular;
  src: url('../../../../src/assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../../../src/assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../../../src/assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../../../src/assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html {
  /* Keeps a focused control clear of the save bar and the tab bar. */
  scroll-padding-block: var(--spacing-xl) 180px;
}

body {
  background: var(--color-screen);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--color-link));
  outline-offset: 2px;
}

h1 {
  font: var(--font-display);
}
h2 {
  font: var(--font-heading);
}
h3,
strong {
  display: block;
  font: var(--font-label);
}
small,
time {
  display: block;
  color: var(--color-secondaryText);
  font: var(--font-caption);
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
ol {
  list-style: none;
}
blockquote {
  margin-top: var(--spacing-sm);
  padding-left: var(--spacing-md);
  border-left: 2px solid;
}

.secondary {
  color: var(--color-secondaryText);
}
.accent {
  color: var(--color-link);
}
.multiline {
  white-space: pre-line;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
}
.stack.compact {
  gap: var(--spacing-sm);
}
.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
}
.grow {
  flex: 1;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

[data-tone='neutral'] {
  --tone: var(--color-secondaryText);
  --tint: var(--color-inset);
}
[data-tone='primary'] {
  --tone: var(--color-link);
  --tint: var(--color-linkTint);
}
[data-tone='success'] {
  --tone: var(--color-success);
  --tint: var(--color-successTint);
}
[data-tone='warning'] {
  --tone: var(--color-warning);
  --tint: var(--color-warningTint);
}
[data-tone='error'] {
  --tone: var(--color-error);
  --tint: var(--color-errorTint);
}
[data-tone='ai'] {
  --tone: var(--color-ai);
  --tint: var(--color-aiTint);
}
[data-tone='header'] {
  --tone: var(--color-onPrimary);
  --tint: var(--color-headerInset);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@font-face {
  font-family: Poppins-Regular;
  src: url('../../../../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../../../src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

body {
  width: 380px;
  background: var(--color-screen);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

header {
  height: 64px;
  padding: 0 var(--spacing-sm) 0 var(--spacing-lg);
  border-radius: 0 0 var(--radius-tabBar) var(--radius-tabBar);
  background: var(--color-header);
  color: var(--color-onPrimary);
  img {
    border-radius: 9px;
    box-shadow: 0 0 0 2px var(--color-headerHighlight);
  }
  :focus-visible {
    outline-color: currentColor;
  }
}

main {
  padding: var(--spacing-md) var(--spacing-lg) var(--spacing-lg);
}

h1 {
  font: var(--font-heading);
}

h2 {
  font: var(--font-subheading);
}

h3 {
  font: var(--font-label);
}

ul {
  list-style: none;
}

button,
summary {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-md);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
}

.row-top {
  align-items: flex-start;
}

.grow {
  flex: 1;
  min-width: 0;
}

.caption {
  color: var(--color-secondaryText);
  font: var(--font-caption);
}

.centered {
  text-align: center;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.tone-neutral {
  background: var(--color-inset);
  color: var(--color-secondaryText);
}

.tone-primary {
  background: var(--color-linkTint);
  color: var(--color-link);
}

.tone-success {
  background: var(--color-successTint);
  color: var(--color-success);
}

.tone-warning {
  background: var(--color-warningTint);
  color: var(--color-warning);
}

.tone-error {
  background: var(--color-errorTint);
  color: var(--color-error);
}

.tone-ai {
  background: var(--color-aiTint);
  color: var(--color-ai);
}

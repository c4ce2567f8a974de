import {
  darkColors,
  lightColors,
  radius,
  shadows,
  spacing,
  typography,
} from '../src/theme';

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${formatValue(value)};`)
    .join(' ');
}

/** Returns the app's design tokens as CSS custom properties, such as `--color-secondaryText`. */
export function buildThemeCss(): string {
  return `:root {
  color-scheme: light dark;
  ${declareVariables('color', lightColors)}
  ${declareVariables('shadow', shadows)}
  ${declareVariables('spacing', spacing, size => `${size}px`)}
  ${declareVariables('radius', radius, size => `${size}px`)}
  ${declareVariables('font', typography, font => `${font.fontSize}px/${font.lineHeight}px ${font.fontFamily}, sans-serif`)}
}
@media (prefers-color-scheme: dark) {
  :root { ${declareVariables('color', darkColors)} }
}
`;
}

import { spacing } from '../theme';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom of the screen to the floating tab bar. */
export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, spacing.md);
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Runs in the page and scales text as the phone's text size setting does. react-native-web drops
 * the two props that limit scaling, so they are read from the element's React fiber.
 */
export function emulateFontScale(fontScale: number): void {
  const animationId = 'font-scale';

  function findMaxScale(fiber: Fiber | null | undefined): number {
    if (!fiber) {
      return Infinity;
    }
    const props = fiber.memoizedProps;
    return props?.allowFontScaling === false
      ? 1
      : (props?.maxFontSizeMultiplier ?? findMaxScale(fiber.return));
  }

  document
    .getAnimations()
    .filter(animation => animation.id === animationId)
    .forEach(animation => animation.cancel());
  if (fontScale === 1) {
    return;
  }
  const texts = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
  ].map(element => {
    const [, fiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    const scale = Math.min(fontScale, findMaxScale(fiber));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const style = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`,
    };
    return { element, style };
  });
  // An animation overrides React's inline styles without changing them.
  for (const { element, style } of texts) {
    element.animate(style, { id: animationId, fill: 'forwards' });
  }
}

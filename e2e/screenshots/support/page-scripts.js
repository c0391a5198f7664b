// These functions run in the page.
/* global document, getComputedStyle, visualViewport */

/** Sets the font scale that the app's layout reads. */
export function setFontScale(fontScale) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Returns the scheme that the app has drawn, from the page's outermost opaque background. */
export function getRenderedColorScheme() {
  const backgroundColor = [...document.querySelectorAll('div')]
    .map((element) => getComputedStyle(element).backgroundColor)
    .find((color) => color.startsWith('rgb('));
  return Number(/\d+/.exec(backgroundColor)) < 128 ? 'dark' : 'light';
}

/** Approximates the system's 200% font size, with the limits that the app sets. */
export function enlargeText() {
  function getScale(element, fontSize) {
    const { offsetWidth, offsetHeight, role } = element.parentElement;
    const isInCircle = offsetWidth === offsetHeight && !role;
    // Only a tab of the bottom bar has an icon beside its label.
    const isTabBarLabel = element.closest('[role="tab"]')?.querySelector('[aria-hidden="true"]');

    if (isInCircle) return 1;
    if (isTabBarLabel) return 1.25;
    const maxScale = element.closest('[role="slider"]') ? 1.5 : 2;
    return Math.min(maxScale, Math.max(1.2, 36 / fontSize));
  }

  function createKeyframe(element) {
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize);
    const lineHeight = parseFloat(style.lineHeight);
    const scale = getScale(element, fontSize);
    return {
      fontSize: `${fontSize * scale}px`,
      lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal',
    };
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].filter(
    (element) => getComputedStyle(element).fontFamily.includes('Inter'),
  );
  // Every element is measured first, because nested text inherits its size.
  const keyframes = elements.map(createKeyframe);
  elements.forEach((element, index) => {
    element.animate([keyframes[index]], { id: 'large-text', fill: 'forwards' });
  });
}

export function restoreText() {
  for (const animation of document.getAnimations()) {
    if (animation.id === 'large-text') animation.cancel();
  }
}

/** Returns a description of each exposed control that has no label or is under 48 dp. */
export function findControlFaults() {
  const selector =
    'input, textarea, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="link"]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => {
      const label = element.getAttribute('aria-label') || element.textContent;
      const { offsetWidth, offsetHeight } = element;
      if (!label) return `a ${element.tagName} has no label`;
      return Math.min(offsetWidth, offsetHeight) < 48
        ? `"${label}" is ${offsetWidth}×${offsetHeight}`
        : [];
    });
}

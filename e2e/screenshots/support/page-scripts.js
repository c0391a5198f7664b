// These functions run in the page.
/* global document, getComputedStyle, visualViewport */

/** Sets the font scale that the app's layout reads. */
export function setFontScale(fontScale) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Approximates the system's 200% font size, with the limits that the app sets. */
export function enlargeText() {
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
  const measurements = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontFamily,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
    };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (!fontFamily.includes('Inter') || element.closest('[aria-hidden="true"]')) continue;

    const scale = element.closest('[role="tablist"]')
      ? 1.25
      : Math.min(2, Math.max(1.2, 36 / fontSize));
    const keyframe = {
      fontSize: `${fontSize * scale}px`,
      lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal',
    };
    element.animate([keyframe], { id: 'large-text', fill: 'forwards' });
  }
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

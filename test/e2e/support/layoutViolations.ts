/**
 * Lists the visible text that is clipped or leaves the screen, and the controls that are smaller than
 * `minTouchSize`. Playwright serializes this function, so it cannot use imports.
 */
export function listLayoutViolations(root: Element, minTouchSize: number) {
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';
  // Seven calendar columns of `minTouchSize` do not fit 320 px.
  const MIN_CALENDAR_DAY_WIDTH = 41;
  const WEEKDAY_PATTERN = /^\w+day, /;
  const violations: string[] = [];

  function exceedsAncestorWidth(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; root.contains(ancestor); ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      const isBoundary =
        ancestor === root ||
        ancestor.matches(CONTROL_SELECTOR) ||
        getComputedStyle(ancestor).overflowX !== 'visible';
      if (isBoundary && (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)) return true;
    }
    return false;
  }

  function isTruncated(element: Element) {
    const clipsHeight = getComputedStyle(element).overflowY !== 'visible';
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE ||
      (clipsHeight && element.scrollHeight > element.clientHeight + TOLERANCE)
    );
  }

  for (const element of root.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[inert], [aria-hidden=true]')) continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    const isControl = element.matches(CONTROL_SELECTOR);
    const hasText = !isControl && [...element.childNodes].some((node) => node instanceof Text);
    const { width, height } = element.getBoundingClientRect();

    if ((hasText || isControl) && exceedsAncestorWidth(element)) violations.push(`overflow: ${name}`);
    if (hasText && isTruncated(element)) violations.push(`truncated: ${name}`);
    const minWidth = WEEKDAY_PATTERN.test(name) ? MIN_CALENDAR_DAY_WIDTH : minTouchSize;
    if (isControl && (width < minWidth - TOLERANCE || height < minTouchSize - TOLERANCE)) {
      violations.push(`touch size ${Math.round(width)} × ${Math.round(height)}: ${name}`);
    }
  }
  return violations;
}

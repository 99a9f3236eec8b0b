/**
 * Lists the visible text that is clipped, leaves the screen, overlaps other text or wraps within a word, and the
 * controls that are smaller than `minTouchSize`. Playwright serializes this function, so it cannot use imports.
 */
export function listLayoutViolations(root: Element, { minTouchSize, gutter }: Record<string, number>) {
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]';
  // Seven calendar columns of `minTouchSize` do not fit 320 px.
  const MIN_CALENDAR_DAY_WIDTH = 44;
  const WEEKDAY_PATTERN = /^\w+day, /;
  const WORD_PATTERN = /\d[\d.,:/]*\d(\s[AP]M)?|[\p{L}’]+/gu;
  const contentWidth = root.clientWidth - 2 * gutter;
  const violations: string[] = [];
  const textBoxes: { name: string; bounds: DOMRect; scrollContainer: Element }[] = [];

  function exceedsAncestorWidth(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; root.contains(ancestor); ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      if (left >= bounds.left - TOLERANCE && right <= bounds.right + TOLERANCE) continue;
      if (ancestor === root || ancestor.matches(CONTROL_SELECTOR)) return true;
      if (getComputedStyle(ancestor).overflowX !== 'visible') return true;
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

  /** Omits a word that is wider than `contentWidth`, which no layout can keep on one line. */
  function listWrappedWords(textNode: Text) {
    const range = new Range();
    return [...textNode.data.matchAll(WORD_PATTERN)].flatMap(({ 0: word, index }) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const fragments = [...range.getClientRects()].filter(({ width }) => width > 0);
      const wordWidth = fragments.reduce((total, { width }) => total + width, 0);
      const isWrapped = fragments.some(({ top }) => top > fragments[0].top + fragments[0].height / 2);
      return isWrapped && wordWidth < contentWidth ? word : [];
    });
  }

  function findScrollContainer(element: Element): Element {
    const isContainer = element === root || getComputedStyle(element).overflowY === 'auto';
    return isContainer ? element : findScrollContainer(element.parentElement);
  }

  function hasOverlap(first: DOMRect, second: DOMRect) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
    );
  }

  for (const element of root.querySelectorAll('*')) {
    const isControl = element.matches(CONTROL_SELECTOR);
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    if (!isControl && textNodes.length === 0) continue;
    if (!element.checkVisibility() || element.closest('[inert], [aria-hidden=true]')) continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    const bounds = element.getBoundingClientRect();

    if (exceedsAncestorWidth(element)) violations.push(`overflow: ${name}`);
    violations.push(...textNodes.flatMap(listWrappedWords).map((word) => `wrapped "${word}": ${name}`));
    if (isControl) {
      const [width, height] = [bounds.width, bounds.height].map(Math.round);
      const minWidth = WEEKDAY_PATTERN.test(name) ? MIN_CALENDAR_DAY_WIDTH : minTouchSize;
      if (width < minWidth || height < minTouchSize)
        violations.push(`touch size ${width} × ${height}: ${name}`);
      continue;
    }

    if (isTruncated(element)) violations.push(`truncated: ${name}`);
    if (element.childElementCount > 0) continue;
    const scrollContainer = findScrollContainer(element);
    const otherBox = textBoxes.find(
      (box) => box.scrollContainer === scrollContainer && hasOverlap(box.bounds, bounds),
    );
    if (otherBox) violations.push(`overlap: ${name} and ${otherBox.name}`);
    textBoxes.push({ name, bounds, scrollContainer });
  }
  return violations;
}

/**
 * Lists horizontal overflow, horizontal clipping, split words and undersized controls.
 * Playwright serializes this function into the page, so it cannot refer to anything outside it.
 */
export function findLayoutViolations(): string[] {
  const MIN_TARGET_SIZE = 44;
  const ROUNDING_TOLERANCE = 0.5;
  /** A longer word may not fit on one line of a 320-point screen. */
  const MAX_UNSPLIT_WORD_LENGTH = 24;
  const CONTROL_SELECTOR =
    'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

  /** The nearest ancestor, or `element` itself, that clips its content or draws a box around it. */
  function findContainer(element: Element): Element {
    const { overflowX, borderLeftWidth, backgroundColor } = getComputedStyle(element);
    const isContainer =
      overflowX !== 'visible' ||
      borderLeftWidth !== '0px' ||
      backgroundColor !== 'rgba(0, 0, 0, 0)';
    return isContainer || !element.parentElement ? element : findContainer(element.parentElement);
  }

  function isOutside(rect: DOMRect, container: Element): boolean {
    const { left, right } = container.getBoundingClientRect();
    const overflow = Math.max(left - rect.left, rect.right - right);
    return rect.width > 0 && overflow > ROUNDING_TOLERANCE;
  }

  function listWords(element: Element) {
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    return textNodes.flatMap(node =>
      [...node.data.matchAll(/[\p{L}\p{N}%]+/gu)].map(({ 0: text, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        return { text, rects: [...range.getClientRects()] };
      }),
    );
  }

  function findBoxViolations(element: Element): string[] {
    const rect = element.getBoundingClientRect();
    const violations = [];
    if (element.parentElement && isOutside(rect, findContainer(element.parentElement))) {
      violations.push('overflows its container');
    }
    const isSmall = Math.min(rect.width, rect.height) < MIN_TARGET_SIZE - ROUNDING_TOLERANCE;
    if (isSmall && element.matches(CONTROL_SELECTOR)) {
      violations.push(`has a target of ${rect.width} × ${rect.height}`);
    }
    return violations;
  }

  function findTextViolations(element: Element): string[] {
    // `numberOfLines` truncates on purpose.
    if (getComputedStyle(element).textOverflow === 'ellipsis') {
      return [];
    }
    const container = findContainer(element);
    return listWords(element).flatMap(({ text, rects }) => {
      if (rects.some(rect => isOutside(rect, container))) {
        return `has the word "${text}" outside its container`;
      }
      const isSplit = rects.some(rect => rect.top !== rects[0].top);
      return isSplit && text.length <= MAX_UNSPLIT_WORD_LENGTH ? `splits the word "${text}"` : [];
    });
  }

  return [...document.body.querySelectorAll('*')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .flatMap(element =>
      [...findBoxViolations(element), ...findTextViolations(element)].map(violation => {
        const name = element.ariaLabel ?? element.textContent?.slice(0, 60);
        return `<${element.localName}> "${name}" ${violation}`;
      }),
    );
}

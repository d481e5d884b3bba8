import type { Page } from '@playwright/test';

/**
 * Describes each displayed text that is truncated, leaves one of its ancestors or the screen, or has
 * a word that is broken across lines. Text that a scroll view can bring into view is not clipped.
 */
export function findClippedText(page: Page, { allowsWordBreaks = false } = {}) {
  return page.evaluate((checksWords) => {
    const TOLERANCE_PX = 1.5;
    const segmenter = new Intl.Segmenter(document.documentElement.lang, { granularity: 'word' });
    const range = document.createRange();

    /** The bounds of the text without its spaces, which can hang over the end of a line. */
    function measureText(node: Node) {
      const rects = [...(node.textContent ?? '').matchAll(/\S+/g)].map(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getBoundingClientRect();
      });
      return {
        left: Math.min(...rects.map(({ left }) => left)),
        right: Math.max(...rects.map(({ right }) => right)),
        top: Math.min(...rects.map(({ top }) => top)),
        bottom: Math.max(...rects.map(({ bottom }) => bottom)),
      };
    }

    function findOverflow(element: Element, rect: ReturnType<typeof measureText>) {
      // Glyphs can be taller than their line, so only the middle of each line has to be inside.
      const inset = parseFloat(getComputedStyle(element).fontSize) / 2;
      let [checksX, checksY] = [true, true];
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(ancestor);
        if (display === 'inline' || display === 'contents') continue;
        checksX &&= overflowX !== 'auto' && overflowX !== 'scroll';
        checksY &&= overflowY !== 'auto' && overflowY !== 'scroll';
        const box = ancestor.getBoundingClientRect();
        if (checksX && Math.max(box.left - rect.left, rect.right - box.right) > TOLERANCE_PX)
          return 'overflows horizontally';
        if (
          checksY &&
          box.height > 0 &&
          Math.max(box.top - rect.top, rect.bottom - box.bottom) > inset + TOLERANCE_PX
        )
          return 'overflows vertically';
      }
      return null;
    }

    function findBrokenWord(node: Node) {
      // An e-mail address can be longer than any line.
      if (node.textContent?.includes('@')) return null;
      for (const { segment, index } of segmenter.segment(node.textContent ?? '')) {
        // A line can end between any two CJK characters.
        if (
          !/^[\p{L}\p{M}\d.,]{2,}$/u.test(segment) ||
          /[\u3000-\u9fff\uac00-\ud7af]/.test(segment)
        )
          continue;
        range.setStart(node, index);
        range.setEnd(node, index + segment.length);
        const lineTops = [...range.getClientRects()]
          .filter(({ width }) => width > 0)
          .map(({ top }) => top);
        if (new Set(lineTops).size > 1) return `breaks inside "${segment}"`;
      }
      return null;
    }

    const problems = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      // Icons are glyphs of the private use area.
      if (!(element instanceof HTMLElement) || !/[\p{L}\d]/u.test(node.textContent ?? '')) continue;
      if (!element.checkVisibility()) continue;

      const problem =
        findOverflow(element, measureText(node)) ?? (checksWords && findBrokenWord(node));
      if (problem) problems.push(`"${node.textContent}" ${problem}`);
    }
    return problems;
  }, !allowsWordBreaks);
}

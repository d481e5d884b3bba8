import type { Page } from '@playwright/test';

/** Resolves when fonts and images have loaded, CSS animations have ended and `onLayout` has run. */
export async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getTiming().iterations !== Infinity) animation.finish();
    }
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}

/** Lets `setColorScheme` reach the page's media queries. Call it before the page loads. */
export async function recordMediaQueries(page: Page) {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      addEventListener('farhop:mediaChanged', () => {
        if (media.includes('color-scheme'))
          query.dispatchEvent(new MediaQueryListEvent('change', { media, matches: query.matches }));
      });
      return query;
    };
  });
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // Chromium drops its own event if a render reads `matches` before the next frame.
  await page.evaluate(() => dispatchEvent(new Event('farhop:mediaChanged')));
}

/** Changes the language of the running app, and keeps its screen. */
export async function setAppLanguage(page: Page, language: string) {
  await page.evaluate(
    (detail) =>
      new Promise((resolve) => {
        addEventListener('farhop:localeChanged', () => resolve(null), { once: true });
        dispatchEvent(new CustomEvent('farhop:locale', { detail }));
      }),
    { language, countryCode: 'GB' },
  );
}

/**
 * Imitates the phone's text size setting, which react-native-web lacks: sets the `fontScale` that the
 * app reads, and scales each displayed text up to its `maxFontSizeMultiplier`. Call it again after a render.
 */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(async (detail) => {
    dispatchEvent(new CustomEvent('farhop:fontScale', { detail }));
    await new Promise((resolve) => setTimeout(resolve));
    await document.fonts.ready;

    // The props never reach the DOM, so they are read from the components that rendered the element.
    function getScale(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
      for (let fiber = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(detail, maxFontSizeMultiplier);
      }
      return detail;
    }

    // A style sheet leaves the inline styles to React.
    const rules = new Set<string>();
    for (const element of document.querySelectorAll<HTMLElement>(
      '[style*="font-size"]:not(svg *)',
    )) {
      const scale = getScale(element);
      const [fontSize, lineHeight] = [element.style.fontSize, element.style.lineHeight];
      const sizeKey = [fontSize, lineHeight, scale].join();
      element.dataset.textSize = sizeKey;
      rules.add(`[data-text-size="${sizeKey}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`);
    }
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync([...rules].join(''));
    document.adoptedStyleSheets = detail === 1 ? [] : [styleSheet];
  }, fontScale);
}

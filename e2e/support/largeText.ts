import type { Page } from '@playwright/test';

/**
 * Approximates a phone's 200% font size, which a browser does not have, on the text now shown.
 * Headings grow by the 1.5 that `AppText` allows. The tab bar, the logo and the large codes do not
 * scale.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page
    .locator('[dir="auto"], span, input, textarea')
    .evaluateAll((elements: HTMLElement[]) => {
      const scalableElements = elements.filter(
        (element) =>
          !element.closest('nav, [aria-hidden="true"]') &&
          parseFloat(getComputedStyle(element).fontSize) < 30,
      );
      for (const element of scalableElements) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = parseFloat(fontSize) >= 20 ? 1.5 : 2;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
      }
    });
}

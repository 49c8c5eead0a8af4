import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MIN_TARGET_SIZE = 48;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem']
  .map((role) => `[role="${role}"]`)
  .join(',');

/** Resolves after a resize has passed through `onLayout` and the render that it causes. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden="true"]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/**
 * Saves the current state in both colour schemes at both sizes, and checks its accessibility.
 * The app's appearance must be System, so that it follows the emulated colour scheme.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${colorScheme}-${viewport.width}/${name}.png`,
        animations: 'disabled',
      });
      if (viewport === VIEWPORTS.at(-1)) {
        expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
    expect.soft(await findSmallTargets(page), `${name}, ${viewport.width} wide`).toEqual([]);
  }
}

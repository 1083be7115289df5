import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TARGET_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'option', 'slider'];
const TARGET_SELECTOR = ['a[href]', 'button', 'input', 'select', 'textarea']
  .concat(TARGET_ROLES.map((role) => `[role=${role}]`))
  .join(',');

export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(WCAG_TAGS)
    // Skips cross-origin frames, which hold other people's pages, and opens no helper tab.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Lists the controls under 44 points. As in WCAG 2.5.5, a link inside a sentence is exempt. */
export function findSmallTargets(page: Page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], { minSize, selector }) => {
        const isSmall = (element: HTMLElement) =>
          Math.min(element.offsetWidth, element.offsetHeight) < minSize;
        const isInSentence = (element: HTMLElement) =>
          getComputedStyle(element).display === 'inline' &&
          element.parentElement?.textContent?.trim() !== element.textContent?.trim();
        const hasLargeParentTarget = (element: HTMLElement) => {
          const parentTarget = element.parentElement?.closest<HTMLElement>(`label,${selector}`);
          return parentTarget && !isSmall(parentTarget) && element instanceof HTMLInputElement;
        };
        return elements
          .filter((element) => !element.closest('[aria-hidden=true],[inert]'))
          .filter((element) => isSmall(element) && !isInSentence(element) && !hasLargeParentTarget(element))
          .map(
            (element) =>
              `"${element.ariaLabel ?? element.textContent}" is ${element.offsetWidth}×${element.offsetHeight}`,
          );
      },
      { minSize: MIN_TARGET_SIZE, selector: TARGET_SELECTOR },
    );
}

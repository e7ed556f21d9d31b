import type { Page } from '@playwright/test';

const SMALLEST_TARGET = 44;
const TARGETS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

export const smallTargets = (page: Page) =>
  page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets, smallest) =>
        targets.flatMap((target) => {
          const { width, height } = target.getBoundingClientRect();
          const name = target.getAttribute('aria-label') ?? target.textContent;
          return Math.round(Math.min(width, height)) < smallest ? [`${name}: ${width} by ${height}`] : [];
        }),
      SMALLEST_TARGET,
    );

/** Words that are cut short, or that pass an edge of the window where no scrolling brings them back. */
export const clippedText = (page: Page) =>
  page.evaluate(() => {
    function scrolls(element: Element | null, axis: 'overflowX' | 'overflowY'): boolean {
      if (!element) return false;
      return /auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis);
    }
    function isClipped(text: Element) {
      const { left, right, top, bottom } = text.getBoundingClientRect();
      const isCutShort =
        getComputedStyle(text).overflow !== 'visible' &&
        // Condensed letters reach a little beyond their line.
        (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4);
      return (
        isCutShort ||
        ((left < -1 || right > innerWidth + 1) && !scrolls(text, 'overflowX')) ||
        ((top < -1 || bottom > innerHeight + 1) && !scrolls(text, 'overflowY'))
      );
    }
    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }) && isClipped(text))
      .map((text) => text.textContent);
  });

/** A dialog scrolls when it must, but with usual text every button is in view at once. */
export const dialogButtonsOutOfView = (page: Page) =>
  page
    .locator('[role=dialog] [role=button]:not([role=group] *)')
    .evaluateAll((buttons) =>
      buttons
        .filter((button) => button.getBoundingClientRect().bottom > innerHeight)
        .map((button) => button.textContent),
    );

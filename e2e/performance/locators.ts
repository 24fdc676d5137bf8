import type {Locator, Page} from '@playwright/test';

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', {name, exact: true});
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

/** Returns the centre of the element `testId` in pad coordinates. */
export function readPadPosition(
  page: Page,
  testId: string,
): Promise<{x: number; y: number}> {
  return page.getByTestId(testId).evaluate(element => {
    const box = element.getBoundingClientRect();
    const pad = element
      .closest('[data-testid=pad-layers]')!
      .getBoundingClientRect();
    return {
      x: (box.x + box.width / 2 - pad.x) / pad.width,
      y: 1 - (box.y + box.height / 2 - pad.y) / pad.height,
    };
  });
}

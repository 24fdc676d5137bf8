import type {Locator} from '@playwright/test';

export interface PagePoint {
  x: number;
  y: number;
}

/** Converts a position within `locator` (0 to 1, y from the bottom) to page coordinates. */
export async function getPagePoint(
  locator: Locator,
  x = 0.5,
  y = 0.5,
): Promise<PagePoint> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} is not visible.`);
  }
  // The inset keeps 0 and 1 inside the element.
  const inset = 0.5;
  return {
    x: box.x + inset + x * (box.width - 2 * inset),
    y: box.y + inset + (1 - y) * (box.height - 2 * inset),
  };
}

/** Plays the pad with the mouse, in pad coordinates. */
export class PadDriver {
  readonly locator: Locator;
  readonly readout: Locator;

  constructor(root: Locator) {
    this.locator = root.getByTestId('xy-pad');
    this.readout = root.getByTestId('pad-readout');
  }

  /** Waits until no sheet covers the pad. */
  async pressAt(x: number, y: number): Promise<void> {
    await this.locator.hover();
    await this.moveTo(x, y);
    await this.locator.page().mouse.down();
  }

  async moveTo(x: number, y: number, steps = 1): Promise<void> {
    const point = await getPagePoint(this.locator, x, y);
    await this.locator.page().mouse.move(point.x, point.y, {steps});
  }

  releasePointer(): Promise<void> {
    return this.locator.page().mouse.up();
  }

  async tapAt(x: number, y: number): Promise<void> {
    await this.pressAt(x, y);
    await this.releasePointer();
  }
}

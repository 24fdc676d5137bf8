import type {CDPSession} from '@playwright/test';
import type {PagePoint} from './padDriver';

/** Multi-touch, which Playwright's own touchscreen lacks. `id` identifies a finger. */
export class TouchDriver {
  private readonly session: CDPSession;
  private readonly pointsById = new Map<number, PagePoint & {id: number}>();

  constructor(session: CDPSession) {
    this.session = session;
  }

  pressFinger(id: number, point: PagePoint): Promise<void> {
    return this.updateFinger('touchStart', id, point);
  }

  moveFinger(id: number, point: PagePoint): Promise<void> {
    return this.updateFinger('touchMove', id, point);
  }

  async liftFinger(id: number): Promise<void> {
    const point = this.pointsById.get(id);
    if (point === undefined) {
      throw new Error(`Finger ${id} is not down.`);
    }
    this.pointsById.delete(id);
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [point],
    });
  }

  async cancelTouches(): Promise<void> {
    this.pointsById.clear();
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchCancel',
      touchPoints: [],
    });
  }

  private async updateFinger(
    type: 'touchStart' | 'touchMove',
    id: number,
    point: PagePoint,
  ): Promise<void> {
    this.pointsById.set(id, {...point, id});
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...this.pointsById.values()],
    });
  }
}

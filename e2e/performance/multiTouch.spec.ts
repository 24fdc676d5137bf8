import {FRAME_SIZES, expect, getPagePoint, test} from '../support/test';
import {getRadio} from './locators';

const HOLDING_FINGER = 0;
const OTHER_FINGER = 1;
const HELD_STATUS = {isEngaged: true, x: expect.closeTo(0.45)};

async function tapWithOtherFinger(touch, locator, x = 0.5, y = 0.5) {
  await touch.pressFinger(OTHER_FINGER, await getPagePoint(locator, x, y));
  await touch.liftFinger(OTHER_FINGER);
}

function waitForRelease(app) {
  return app.waitForStatus({isEngaged: false, isWaiting: false});
}

test.beforeEach(async ({app, pad, touch}) => {
  await app.openPage();
  await touch.pressFinger(
    HOLDING_FINGER,
    await getPagePoint(pad.locator, 0.45, 0.5),
  );
  await app.waitForStatus(HELD_STATUS);
});

test('another finger works the toolbar', async ({app, page, touch}) => {
  await tapWithOtherFinger(touch, getRadio(page, 'Trance Gate'));
  await expect(getRadio(page, 'Trance Gate')).toBeChecked();
  expect(await app.readStatus()).toMatchObject(HELD_STATUS);
});

test('another finger works a fader', async ({app, page, touch}) => {
  await tapWithOtherFinger(touch, getRadio(page, 'Free Hz'));
  await tapWithOtherFinger(touch, page.getByTestId('fader-max'), 0.5, 0.99);
  await app.waitForStatus({...HELD_STATUS, hz: expect.closeTo(40 ** 0.45, 1)});
});

test('another finger on the pad neither moves nor releases it', async ({
  app,
  pad,
  touch,
}) => {
  await tapWithOtherFinger(touch, pad.locator, 0.95, 0.2);
  await touch.pressFinger(
    OTHER_FINGER,
    await getPagePoint(pad.locator, 0.95, 0.2),
  );
  await touch.moveFinger(
    HOLDING_FINGER,
    await getPagePoint(pad.locator, 0.45, 0.7),
  );
  await app.waitForStatus({...HELD_STATUS, y: expect.closeTo(0.7)});
});

test('lifting the holding finger releases the pad under a resting finger', async ({
  app,
  pad,
  touch,
}) => {
  await touch.pressFinger(
    OTHER_FINGER,
    await getPagePoint(pad.locator, 0.95, 0.2),
  );
  await touch.liftFinger(HOLDING_FINGER);
  await waitForRelease(app);
});

test('a cancelled touch is a lift', async ({app, touch}) => {
  await touch.cancelTouches();
  await waitForRelease(app);
});

test('opening Settings is a lift', async ({app, touch}) => {
  await tapWithOtherFinger(touch, app.getButton('Settings'));
  await waitForRelease(app);
});

test('moving to the background is a lift', async ({app, page}) => {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await waitForRelease(app);
});

test('a finger lifts under a sheet that opened over it', async ({
  app,
  page,
  touch,
}) => {
  await tapWithOtherFinger(touch, app.getButton('Tempo'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await touch.liftFinger(HOLDING_FINGER);
  await waitForRelease(app);
});

test('a finger keeps the pad through a rotation', async ({
  app,
  page,
  pad,
  touch,
}) => {
  const {width, height} = FRAME_SIZES.phone;
  await page.setViewportSize({width: height, height: width});
  await expect(page.getByText('Gatefold')).toBeHidden();
  await expect(async () => {
    await touch.moveFinger(
      HOLDING_FINGER,
      await getPagePoint(pad.locator, 0.84, 0.5),
    );
    await touch.moveFinger(
      HOLDING_FINGER,
      await getPagePoint(pad.locator, 0.86, 0.5),
    );
    expect(await app.readStatus()).toMatchObject({
      isEngaged: true,
      divisionIndex: 8,
    });
  }).toPass();
});

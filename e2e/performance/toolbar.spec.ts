import {expect, test} from '../support/test';
import {getRadio, getSwitch} from './locators';

const CONTROLS = [
  {name: 'Trance Gate', getControl: getRadio, expected: {fxMode: 'gate'}},
  {name: 'Free Hz', getControl: getRadio, expected: {beatMode: 'freeHz'}},
  {name: 'Quantize', getControl: getSwitch, expected: {quantize: false}},
  {name: 'Latch', getControl: getSwitch, expected: {latch: true}},
];

function readStoredSettings(page) {
  return page.evaluate(() =>
    window.gatefold.device.services.settingsStorage.loadSettings(),
  );
}

for (const {name, getControl, expected} of CONTROLS) {
  test(`${name} changes a setting that survives a restart`, async ({
    app,
    page,
  }) => {
    await app.openPage();
    const wasChecked = await getControl(page, name).isChecked();
    await getControl(page, name).click();
    await expect
      .poll(() => readStoredSettings(page))
      .toMatchObject({effect: expected});

    await app.reloadPage();

    await expect(getControl(page, name)).toBeChecked({checked: !wasChecked});
    expect(await app.readSettings()).toMatchObject({effect: expected});
  });
}

test('the pad plays after a visit to Settings', async ({app, page, pad}) => {
  await app.openPage();
  await app.getButton('Settings').click();
  await app.getButton('Back').click();
  await pad.pressAt(0.45, 0.5);
  await expect(page.getByTestId('pad-readout-detail')).toHaveValue(/^250 ms/);
});

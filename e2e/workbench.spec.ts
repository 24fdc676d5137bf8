import {expect, FRAME_SIZES, test} from './support/test';
import {WORKBENCH_VIEWPORT} from './support/workbenchDriver';

test.use({viewport: WORKBENCH_VIEWPORT});

test.beforeEach(({app}) => app.openPage({hasWorkbench: true}));

for (const size of [FRAME_SIZES.phone, FRAME_SIZES.phoneLandscape]) {
  test(`the app fills a ${size.width} × ${size.height} browser window`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(size);

    await expect
      .poll(() => app.root.boundingBox())
      .toEqual({x: 0, y: 0, ...size});
  });
}

test('"Frame size" resizes the app', async ({app, workbench}) => {
  await workbench.selectOption('Frame size', '700 × 240');

  await expect.poll(() => app.root.boundingBox()).toMatchObject({width: 700});
});

test('a file that is not audio is refused by name', async ({workbench}) => {
  await workbench.chooseAudioFile('notes.wav', Buffer.from('not audio'));

  await expect(workbench.root.getByRole('alert')).toContainText('notes.wav');
});

test('unplugging the on-screen controller releases its held note', async ({
  app,
  workbench,
}) => {
  await workbench.toggleSwitch('On-screen controller');
  await workbench.root
    .getByRole('button', {name: 'Note 66'})
    .click({modifiers: ['Shift']});
  await app.waitForStatus({isEngaged: true, divisionIndex: 6});

  await workbench.toggleSwitch('On-screen controller');

  await app.waitForStatus({isEngaged: false});
});

test('the on-screen controller’s clock sets the tempo', async ({
  app,
  workbench,
}) => {
  await app.updateSettings({followMidiClock: true});
  await workbench.toggleSwitch('On-screen controller');
  await workbench.setSlider('Clock BPM', 140);

  await workbench.toggleSwitch('Send clock');

  await app.waitForStatus({
    isMidiClockLocked: true,
    bpm: expect.closeTo(140, 0),
  });
});

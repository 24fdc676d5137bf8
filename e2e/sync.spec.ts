import {createRecording, expect, test} from './support/test';
import {WindowDriver} from './support/windowDriver';
import {WORKBENCH_VIEWPORT} from './support/workbenchDriver';

test.use({viewport: WORKBENCH_VIEWPORT});

async function renameRecording(appWindow, oldName, newName) {
  await appWindow.getButton(`Actions for ${oldName}`).click();
  await appWindow.getButton('Rename').click();
  await appWindow.submitName(newName);
}

test('a recording saved offline is "local" until the device reconnects', async ({
  page,
  app,
  workbench,
}) => {
  await app.openPage({hasWorkbench: true, cloudPreset: 'offline'});
  await app.recordTake();
  await app.submitName('Sweep');
  await app.getButton('Settings').click();
  await expect(app.getRecordingRow('Sweep')).toContainText('local');

  await workbench.selectOption('This device', 'Online');

  await expect(app.getRecordingRow('Sweep')).toContainText('synced');
  const cloudTexts = await page.evaluate(() => [
    ...window.gatefold.cloud.getFiles().values(),
  ]);
  expect(cloudTexts.map(text => JSON.parse(text).name)).toEqual(['Sweep']);
});

test.describe('two devices that share "Sweep"', () => {
  let secondApp;

  test.beforeEach(async ({page, app, files, workbench}) => {
    await app.openPage({hasWorkbench: true});
    await files.seedRecordings([createRecording({name: 'Sweep'})]);
    await workbench.toggleSwitch('Show another device');
    secondApp = new WindowDriver(page, 'Second device');
    for (const appWindow of [app, secondApp]) {
      await appWindow.getButton('Settings').click();
      await expect(appWindow.getRecordingRow('Sweep')).toContainText('synced');
    }
  });

  test('a rename on one reaches the other', async ({app}) => {
    await renameRecording(secondApp, 'Sweep', 'Build');

    await expect(app.getRecordingRow('Build')).toContainText('synced');
    await expect(app.root.getByTestId('recording-row')).toHaveCount(1);
  });

  test('concurrent renames keep the older one as "<name> (copy)"', async ({
    app,
    workbench,
  }) => {
    await workbench.selectOption('This device', 'Offline');
    await renameRecording(app, 'Sweep', 'Older');
    await renameRecording(secondApp, 'Sweep', 'Newer');
    await expect(secondApp.getRecordingRow('Newer')).toContainText('synced');

    await workbench.selectOption('This device', 'Online');

    await expect(app.getRecordingRow('Older (copy)')).toContainText('conflict');
    for (const appWindow of [app, secondApp]) {
      await expect(appWindow.getRecordingRow('Newer')).toContainText('synced');
      await expect(appWindow.getRecordingRow('Older (copy)')).toBeVisible();
      await expect(appWindow.root.getByTestId('recording-row')).toHaveCount(2);
    }
  });
});

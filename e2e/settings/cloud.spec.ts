import {createRecording, expect} from '../support/test';
import {test} from './settingsDriver';

const sweep = createRecording({name: 'Sweep'});

test('the cloud row names the provider and the last sync', async ({
  page,
  settings,
}) => {
  await settings.launchScreen();

  await expect(page.getByTestId('cloud-row')).toHaveText(
    /^Recordings go to iCloud DriveLast synced /,
  );
});

test('the cloud row says what is wrong', async ({page, settings}) => {
  await settings.launchScreen([sweep], {cloudPreset: 'failing'});

  await expect(page.getByTestId('cloud-row')).toContainText(
    'iCloud Drive refused the request.',
  );
});

test('the error badge gives its reason when it is tapped', async ({
  settings,
}) => {
  await settings.launchScreen([sweep], {cloudPreset: 'full'});
  await settings.pressButton('Sync error');

  await expect(settings.getRow('Sweep')).toContainText('iCloud Drive is full.');
});

test('Connect Google Drive syncs the local recordings', async ({settings}) => {
  await settings.launchScreen([sweep], {needsCloudConsent: true});
  await expect(settings.getRow('Sweep')).toContainText('local');
  await settings.pressButton('Connect Google Drive');

  await expect(settings.getRow('Sweep')).toContainText('synced');
});

test('a failed connection says why and offers to connect again', async ({
  page,
  settings,
}) => {
  await settings.launchScreen([], {needsCloudConsent: true});
  await page.evaluate(() => {
    const {consent} = window.gatefold.device.cloudConnection.provider;
    consent.connectAccount = () =>
      Promise.reject(new Error('Simulated failure.'));
  });

  // A background pass can replace the failure, so the attempt is repeated.
  await expect
    .poll(async () => {
      await settings.pressButton('Connect Google Drive');
      return page.getByTestId('cloud-row').textContent();
    })
    .toMatch(/^Can’t sync with Google Drive.*Connect Google Drive$/);
});

test('Disconnect keeps the recordings and offers to connect again', async ({
  settings,
}) => {
  await settings.launchScreen([sweep], {
    needsCloudConsent: true,
    cloudPreset: 'online',
  });
  await settings.pressButton('Disconnect');

  await expect(
    settings.getControl('button', 'Connect Google Drive'),
  ).toBeVisible();
  await expect(settings.getRow('Sweep')).toBeVisible();
});

test('a damaged cloud file is named', async ({page, settings}) => {
  await settings.launchScreen();
  const fileName = `${sweep.id}.json`;
  await page.evaluate(
    name => window.gatefold.cloud.putFile(name, '{'),
    fileName,
  );

  await expect(page.getByRole('alert')).toContainText(
    `Skipped 1 file in iCloud Drive${fileName}`,
  );
});

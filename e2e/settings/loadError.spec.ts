import {getAppUrl} from '../support/appDriver';
import {expect} from '../support/test';
import {test} from './settingsDriver';

/** Runs in the page. Recovering on the press keeps an automatic retry from removing the button first. */
function failFileAccessUntilRetry() {
  const {transaction} = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...parameters) {
    if (this.name === 'gatefold-files') {
      throw new Error('Simulated I/O error.');
    }
    return transaction.apply(this, parameters);
  };
  window.addEventListener(
    'pointerup',
    ({target}) => {
      if (target.closest('[role=alert]')) {
        IDBDatabase.prototype.transaction = transaction;
      }
    },
    {capture: true},
  );
}

test('a library that fails to load says so and can be retried', async ({
  page,
  settings,
}) => {
  await page.addInitScript(failFileAccessUntilRetry);
  await page.goto(getAppUrl({}));
  await settings.getControl('button', 'Settings').click({timeout: 0});
  const notice = page
    .getByRole('alert')
    .filter({hasText: 'Recordings could not be loaded'});

  await notice.getByRole('button', {name: 'Try again'}).click();

  await expect(page.getByText(/^No recordings yet — /)).toBeVisible();
});

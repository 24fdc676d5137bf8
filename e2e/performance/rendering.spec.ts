import {createRecording, expect, test} from '../support/test';

/** Counts React commits until the returned function is called. */
async function startCommitCount(page) {
  const counter = await page.evaluateHandle(() => {
    const state = {commitCount: 0};
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__.onCommitFiberRoot = () =>
      state.commitCount++;
    return state;
  });
  return () => counter.evaluate(({commitCount}) => commitCount);
}

function waitForDepth(page, pattern) {
  return expect(page.getByTestId('pad-readout-detail')).toHaveValue(pattern);
}

test.beforeEach(({app}) => app.openPage({cloudPreset: 'offline'}));

test('a finger causes a React commit only when it changes zone', async ({
  page,
  pad,
}) => {
  await pad.pressAt(0.62, 0.2);
  await expect(pad.readout).toHaveText('1/16');
  const readCommitCount = await startCommitCount(page);

  await pad.moveTo(0.68, 0.8, 20);
  await waitForDepth(page, /80%/);
  expect(await readCommitCount()).toBe(0);

  await pad.moveTo(0.85, 0.8);
  await expect.poll(readCommitCount).toBeGreaterThan(0);
});

test('Free Hz playback within a zone causes no React commit', async ({
  app,
  page,
  files,
}) => {
  const recording = createRecording({
    beatMode: 'freeHz',
    points: [
      {tBeats: 0, x: 0.61, y: 0.1, touching: true},
      {tBeats: 8, x: 0.69, y: 0.8, touching: true},
    ],
  });
  await files.seedRecordings([recording]);
  await app.recallRecording(recording.id);
  await expect(page.getByTestId('playback-path')).toBeVisible();
  await waitForDepth(page, /[5-7]\d%/);
  const readCommitCount = await startCommitCount(page);

  await waitForDepth(page, /[1-3]\d%/);
  await waitForDepth(page, /[5-7]\d%/);

  expect(await readCommitCount()).toBe(0);
});

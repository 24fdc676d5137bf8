import {RandomWalk} from './support/randomWalk';
import {createRecording, test} from './support/test';

const SEED_COUNT = Number(process.env.GATEFOLD_WALK_SEEDS ?? 2);
const ACTIONS_PER_SCENARIO = 20;
const SCENARIOS = [
  'recordDuringPlayback',
  'visitSettings',
  'reloadWithNameSheetOpen',
  'deletePlayingRecording',
];

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`random walk ${seed} logs no error, loses no recording and leaves nothing stuck`, async ({
    page,
    app,
    files,
    midi,
  }) => {
    test.slow();
    await app.openPage();
    await files.seedRecordings([
      createRecording({name: 'Sweep'}),
      createRecording({name: 'Build', midiNote: 36, midiChannel: 1}),
      createRecording({name: 'Wobble', beatMode: 'freeHz'}),
    ]);
    const walk = new RandomWalk({page, app, midi}, seed);
    await walk.expectNoRecordingLost();

    for (const scenario of SCENARIOS) {
      await test.step(scenario, () => walk[scenario]());
      for (let count = 0; count < ACTIONS_PER_SCENARIO; count++) {
        await walk.performRandomAction();
        await walk.expectNoRecordingLost();
      }
    }

    await walk.returnToIdlePad();
    await app.updateSettings({latch: false});
    await app.setPlaying(false);
    await app.waitForStatus({isEngaged: false});
    await app.reloadPage();
    await walk.expectNoRecordingLost();
  });
}

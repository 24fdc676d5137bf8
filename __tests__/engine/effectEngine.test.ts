import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import {encodeBank} from '../../src/services/engine/engineCodec';
import {
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
} from '../../src/types/settings';
import {
  advanceEngine,
  createPreparedEngine,
} from '../scenes/support/liveEngine';
import {
  createAssignedRecording,
  createRecording,
} from '../scenes/support/recordings';
import {BAR} from '../scenes/support/sceneEvents';
import {traceScene} from '../scenes/support/traceScene';

function createClient() {
  const engine = createPreparedEngine();
  return {engine, client: createEffectEngine(engine)};
}

describe('settings', () => {
  test('every field survives a round trip', async () => {
    const {client} = createClient();
    const effect = {
      fxMode: 'gate',
      beatMode: 'freeHz',
      quantize: false,
      latch: true,
      riseFall: 0.7,
      curve: -0.37,
      intensity: 0.4,
      retrigger: true,
      minHz: 20,
      maxHz: 33.3,
      standaloneBpm: 128.5,
      selectedRecordingId: createRecording(1).id,
      catchLate: true,
      releaseOnGrid: true,
      capture: 'next',
      reverse: 'always',
      mix: 0.6,
      followMidiClock: true,
    };
    const midi = {
      enabledInputs: ['Pads 🥁'],
      disabledInputs: ['keys'],
      triggerChannel: 16,
      highlightLowNote: 100,
      highlightHighNote: 127,
      ccMappings: {
        x: {controller: 0, channel: 1},
        mix: {controller: 119, channel: 16},
      },
    };

    client.updateEffectSettings(effect);
    client.updateMidiSettings(midi);

    expect(await client.readSettings()).toEqual({effect, midi});
  });

  test('a field that is absent or undefined is left unchanged', async () => {
    const {client} = createClient();

    client.updateEffectSettings({curve: 0.5, quantize: undefined});

    expect((await client.readSettings()).effect).toEqual({
      ...DEFAULT_EFFECT_SETTINGS,
      curve: 0.5,
    });
  });

  test.each([
    {minHz: 0.2, maxHz: 0.3},
    {maxHz: 0.3, minHz: 0.2},
    {minHz: 39.9, maxHz: 40},
    {maxHz: 20.2, minHz: 20.1},
  ])('the valid pair %j is stored exactly', async pair => {
    const {client} = createClient();

    client.updateEffectSettings(pair);

    expect((await client.readSettings()).effect).toMatchObject(pair);
  });

  test.each([
    [{highlightLowNote: 80}, 80],
    [{highlightHighNote: 40}, 40],
  ])('%j pushes the other highlight note', async (change, note) => {
    const {client} = createClient();

    client.updateMidiSettings(change);

    expect((await client.readSettings()).midi).toEqual({
      ...DEFAULT_MIDI_SETTINGS,
      highlightLowNote: note,
      highlightHighNote: note,
    });
  });

  test('ccMappings replaces all mappings', async () => {
    const {client} = createClient();
    const mapping = {controller: 1, channel: 2};
    client.updateMidiSettings({ccMappings: {x: mapping}});

    client.updateMidiSettings({ccMappings: {y: mapping}});

    expect((await client.readSettings()).midi.ccMappings).toEqual({y: mapping});
  });

  test.each([
    ['a parameter', client => client.updateEffectSettings({latch: true})],
    [
      'the selection',
      client =>
        client.updateEffectSettings({
          selectedRecordingId: createRecording(1).id,
        }),
    ],
    [
      'a MIDI input',
      client => client.updateMidiSettings({disabledInputs: ['pads']}),
    ],
  ])(
    'a change of %s changes settingsRevision while no audio runs',
    (_, applyChange) => {
      const {client} = createClient();
      const {settingsRevision} = client.readStatus();

      applyChange(client);

      expect(client.readStatus().settingsRevision).not.toBe(settingsRevision);
    },
  );
});

test.each([
  ['a setting changes', engine => engine.setParameter('curve', 1)],
  ['the host changes a setting', engine => engine.setHostParameter('curve', 1)],
  ['the pad is played', engine => engine.sendTouch(0.5, 0.5, true)],
  ['state is restored', engine => engine.restoreState(engine.saveState())],
])('an instance is pristine until %s', async (_, applyChange) => {
  const {client, engine} = createClient();
  advanceEngine(engine);
  expect(await client.isPristine()).toBe(true);

  applyChange(engine);

  expect(await client.isPristine()).toBe(false);
});

test('sendTouch and readStatus work when destructured', () => {
  const {client, engine} = createClient();
  const {sendTouch, readStatus} = client;

  sendTouch(0.45, 0.7, true);
  advanceEngine(engine);

  expect(readStatus()).toMatchObject({isEngaged: true, x: 0.45, y: 0.7});
});

test('a take stays in the engine until it is removed', async () => {
  const {client, engine} = createClient();
  client.setRecording(true);
  advanceEngine(engine, 2 * BAR);
  client.setRecording(false);
  advanceEngine(engine);
  const [take] = await client.readTakes();
  expect(await client.readTakes()).toEqual([take]);

  client.removeTake(take.takeId);

  expect(await client.readTakes()).toEqual([]);
});

describe('recordings', () => {
  const recording = createAssignedRecording(36, '1/8');

  test('a loaded recording plays when it is selected and Play is on', async () => {
    const {client, engine} = createClient();
    client.loadRecording(recording);
    client.updateEffectSettings({selectedRecordingId: recording.id});
    expect(await client.readPlayingRecordingId()).toBeNull();

    client.setPlaying(true);
    advanceEngine(engine);

    expect(await client.readPlayingRecordingId()).toBe(recording.id);
  });

  test('a bank that is a view of a larger buffer is accepted', async () => {
    const padded = Uint8Array.of(
      9,
      ...encodeBank({recordings: [recording], deletedIds: []}),
      9,
    );

    expect(await createClient().client.setBank(padded.subarray(1, -1))).toBe(
      true,
    );
  });

  test('a damaged bank is refused', async () => {
    expect(await createClient().client.setBank(Uint8Array.of(1, 2, 3))).toBe(
      false,
    );
  });

  test('the copies in restored state are listed', async () => {
    const {client, engine} = createClient();
    const {id, name, points, midiNote, midiChannel} = recording;

    engine.restoreState(
      Buffer.from(traceScene({recordings: [recording]}, 0).state, 'base64'),
    );

    expect(await client.readInstanceRecordings()).toMatchObject([
      {id, name, points, midiNote, midiChannel},
    ]);
  });
});

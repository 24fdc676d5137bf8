import {
  createGesture,
  createRecording,
  createRecordings,
  KICK,
  KICK_FIELDS,
  OTHER_ID,
  SWEEP_FILE,
  SWEEP_ID,
} from './support/recordings';
import {startOfflineDevice} from './support/testWorld';

const startWithSweep = fields =>
  startOfflineDevice({recordings: [createRecording(fields)]});

describe('drafts', () => {
  test('a draft is not listed', async () => {
    const device = await startOfflineDevice();
    await device.library.saveDraft(createGesture());
    expect(device.getNames()).toEqual([]);
  });

  test('a published draft is listed under its trimmed name', async () => {
    const device = await startOfflineDevice();
    const {id} = await device.library.saveDraft(createGesture());
    await device.library.publishDraft(id, '  Sweep ');
    expect(device.getNames()).toEqual(['Sweep']);
  });

  test('a draft can be published under its default name', async () => {
    const device = await startOfflineDevice();
    const {id, name} = await device.library.saveDraft(createGesture());
    await device.library.publishDraft(id, name);
    expect(device.getNames()).toEqual(['Recording 1']);
  });

  test('a draft is listed after a restart', async () => {
    const device = await startOfflineDevice();
    await device.library.saveDraft(createGesture());
    expect((await device.restartProcess()).getNames()).toEqual(['Recording 1']);
  });

  test('a discarded draft leaves no file', async () => {
    const device = await startOfflineDevice();
    const {id} = await device.library.saveDraft(createGesture());
    await device.library.deleteRecording(id);
    expect(await device.listFileNames()).toEqual([]);
  });

  test('default names take the lowest free numbers', async () => {
    const {library} = await startWithSweep({name: 'Recording 2'});
    const drafts = await Promise.all([
      library.saveDraft(createGesture()),
      library.saveDraft(createGesture()),
    ]);
    expect(drafts.map(({name}) => name)).toEqual([
      'Recording 1',
      'Recording 3',
    ]);
  });

  test('the file has the gesture without the take id', async () => {
    const {library} = await startOfflineDevice();
    const draft = await library.saveDraft({...createGesture(), takeId: 7});
    const {id, name, createdAt, updatedAt} = draft;
    expect(await library.readRecording(id)).toEqual(
      createRecording({id, name, createdAt, updatedAt}),
    );
  });
});

describe('the list', () => {
  test('is sorted newest first', async () => {
    const days = [2, 3, 1];
    const device = await startOfflineDevice({
      recordings: createRecordings(3, index => ({
        createdAt: `2026-05-0${days[index]}T00:00:00Z`,
      })),
    });
    const names = device.getState().recordings.map(({name}) => name);
    expect(names).toEqual(['Take 1', 'Take 0', 'Take 2']);
  });

  test('keeps the identity of unchanged entries', async () => {
    const device = await startOfflineDevice({
      recordings: [createRecording(), ...createRecordings(1)],
    });
    const summary = device.findSummary('Take 0');
    await device.library.renameRecording(SWEEP_ID, 'Build');
    expect(device.findSummary('Take 0')).toBe(summary);
  });

  test('holds a preview instead of all points', async () => {
    const device = await startWithSweep(createGesture(4_800));
    expect(device.findSummary('Sweep')).not.toHaveProperty('points');
    expect(device.findSummary('Sweep').previewPoints).toHaveLength(48);
  });
});

describe('renaming', () => {
  test.each(['🎛️ Drop', 'say "hi"', '../a/b\\c', '🎹'.repeat(40)])(
    'the name %s survives a restart',
    async name => {
      const device = await startWithSweep();
      await device.library.renameRecording(SWEEP_ID, name);
      expect((await device.restartProcess()).getNames()).toEqual([name]);
    },
  );

  test.each([
    [' \t', 'A name can’t be empty.'],
    ['x'.repeat(41), 'A name can have up to 40 characters.'],
  ])('the name "%s" is refused', async (name, message) => {
    const {library} = await startWithSweep();
    await expect(library.renameRecording(SWEEP_ID, name)).rejects.toThrow(
      message,
    );
  });

  test('keeps unknown fields', async () => {
    const fields = {
      color: 'red',
      points: [{tBeats: 0, x: 0, y: 0, touching: true, pressure: 0.4}],
    };
    const device = await startWithSweep(fields);
    await device.library.renameRecording(SWEEP_ID, 'Build');
    expect(JSON.parse(await device.readFile(SWEEP_FILE))).toMatchObject(fields);
  });

  test('advances updatedAt when the clock is behind', async () => {
    const updatedAt = '2040-01-01T00:00:00.000Z';
    const device = await startWithSweep({updatedAt});
    await device.library.renameRecording(SWEEP_ID, 'Build');
    expect(Date.parse(device.findSummary('Build').updatedAt)).toBeGreaterThan(
      Date.parse(updatedAt),
    );
  });
});

describe('MIDI assignment', () => {
  test('moves a pair from the recording that has it', async () => {
    const device = await startOfflineDevice({
      recordings: [
        createRecording(),
        createRecording({id: OTHER_ID, name: 'Build', ...KICK_FIELDS}),
      ],
    });
    await device.library.assignMidi(SWEEP_ID, KICK);
    expect(device.findSummary('Sweep')).toMatchObject(KICK_FIELDS);
    expect(device.findSummary('Build').midiNote).toBeNull();
  });

  test('null clears the pair', async () => {
    const device = await startWithSweep(KICK_FIELDS);
    await device.library.assignMidi(SWEEP_ID, null);
    expect(device.findSummary('Sweep').midiNote).toBeNull();
  });

  test('an out-of-range channel is refused', async () => {
    const {library} = await startWithSweep();
    await expect(
      library.assignMidi(SWEEP_ID, {note: 36, channel: 0}),
    ).rejects.toThrow('from 1 to 16');
  });

  test('loading leaves a shared pair to the newer file', async () => {
    const updatedAt = '2026-06-01T00:00:00Z';
    const device = await startOfflineDevice({
      recordings: [
        createRecording(KICK_FIELDS),
        createRecording({id: OTHER_ID, name: 'New', updatedAt, ...KICK_FIELDS}),
      ],
    });
    expect(device.findSummary('New')).toMatchObject(KICK_FIELDS);
    expect(device.findSummary('Sweep').midiNote).toBeNull();
  });
});

describe('deleting', () => {
  test('stores a tombstone without points', async () => {
    const device = await startWithSweep();
    await device.library.deleteRecording(SWEEP_ID);
    expect(device.getNames()).toEqual([]);
    expect(JSON.parse(await device.readFile(SWEEP_FILE))).toMatchObject({
      deleted: true,
      points: [],
    });
  });

  test('makes the recording unreadable', async () => {
    const {library} = await startWithSweep();
    await library.deleteRecording(SWEEP_ID);
    await expect(library.readRecording(SWEEP_ID)).rejects.toThrow(
      'no longer in the library',
    );
  });

  test('refuses an id that is not a UUID', async () => {
    const {library} = await startWithSweep();
    await expect(library.deleteRecording('../sync-status')).rejects.toThrow(
      'id isn’t valid',
    );
  });
});

describe('importing from a project', () => {
  const projectCopy = {
    id: OTHER_ID,
    name: 'Build',
    ...createGesture(),
    ...KICK_FIELDS,
  };

  test('keeps the id and a free MIDI pair', async () => {
    const device = await startOfflineDevice();
    await device.library.importRecording(projectCopy);
    expect(device.getBank().recordings).toEqual([projectCopy]);
  });

  test('drops a MIDI pair that is in use', async () => {
    const device = await startWithSweep(KICK_FIELDS);
    await device.library.importRecording(projectCopy);
    expect(device.findSummary('Build').midiNote).toBeNull();
  });

  test('does not replace the library’s version', async () => {
    const device = await startWithSweep();
    await device.library.importRecording({...projectCopy, id: SWEEP_ID});
    expect(device.getNames()).toEqual(['Sweep']);
  });
});

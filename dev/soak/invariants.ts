import {isDeepStrictEqual} from 'node:util';
import {decodeBank} from '../../src/services/engine/engineCodec';
import type {LibraryState} from '../../src/services/library/recordingLibrary';
import type {EngineRecording, Recording} from '../../src/types/recording';
import {getGestureKey, getTypedName, type History} from './history';

/** One process's library after every fault has ended and sync has settled. */
export interface FinalState {
  library: LibraryState;
  cloudRecordings: Recording[];
  history: History;
}

type Identity = Pick<
  EngineRecording,
  'id' | 'name' | 'midiNote' | 'midiChannel'
>;

function haveSameIdentities(
  first: readonly Identity[],
  second: readonly Identity[],
): boolean {
  const describeAll = (recordings: readonly Identity[]): string[] =>
    recordings
      .map(({id, name, midiNote, midiChannel}) =>
        [id, name, midiNote, midiChannel].join(),
      )
      .sort();
  return isDeepStrictEqual(describeAll(first), describeAll(second));
}

function checkAgreement({library, cloudRecordings}: FinalState): string[] {
  const liveRecordings = cloudRecordings.filter(({deleted}) => !deleted);
  return haveSameIdentities(library.recordings, liveRecordings)
    ? []
    : ['The library differs from the cloud'];
}

function checkBadges({library}: FinalState): string[] {
  return library.recordings
    .filter(({syncState}) => syncState !== 'synced' && syncState !== 'conflict')
    .map(({id, syncState}) => `Recording ${id} has the badge "${syncState}"`);
}

function checkFiles({library}: FinalState): string[] {
  return library.unreadableFiles.map(
    ({fileName}) => `${fileName} is unreadable`,
  );
}

function checkGestures({library, history}: FinalState): string[] {
  const finalKeys = new Map(
    library.recordings.map(summary => [summary.id, getGestureKey(summary)]),
  );
  return Array.from(history.gestureKeys)
    .filter(
      ([id, key]) =>
        !history.deleteAttemptIds.has(id) && finalKeys.get(id) !== key,
    )
    .map(([id]) => `The gesture of recording ${id} is lost`);
}

function checkRenames({library, history}: FinalState): string[] {
  const finalNames = new Set(
    library.recordings.map(({name}) => getTypedName(name)),
  );
  return Array.from(history.storedNames)
    .filter(
      name => !history.dispensableNames.has(name) && !finalNames.has(name),
    )
    .map(name => `The rename to "${name}" is lost`);
}

/** Only a newer edit can undo a deletion. `checkAgreement` covers surviving tombstones. */
function checkDeletions({library, history}: FinalState): string[] {
  return library.recordings
    .filter(
      ({id, updatedAt}) =>
        !history.wasCloudReset &&
        Date.parse(updatedAt) < (history.deletedAtMs.get(id) ?? 0),
    )
    .map(({id}) => `Deleted recording ${id} is back`);
}

function checkAssignments({library}: FinalState): string[] {
  const pairs = library.recordings
    .filter(({midiNote}) => midiNote !== null)
    .map(({midiNote, midiChannel}) => `${midiNote}/${midiChannel}`);
  return pairs
    .filter((pair, index) => pairs.indexOf(pair) !== index)
    .map(pair => `Note and channel ${pair} is used twice`);
}

function checkBank({library: {bank, recordings}}: FinalState): string[] {
  const assigned = recordings.filter(({midiNote}) => midiNote !== null);
  return bank && haveSameIdentities(decodeBank(bank).recordings, assigned)
    ? []
    : ['The bank differs from the assigned recordings'];
}

export function findViolations(state: FinalState): string[] {
  return [
    checkAgreement,
    checkBadges,
    checkFiles,
    checkGestures,
    checkRenames,
    checkDeletions,
    checkAssignments,
    checkBank,
  ].flatMap(check => check(state));
}

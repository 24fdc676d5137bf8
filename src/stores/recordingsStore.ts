import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../services/services';
import type {EngineRecording, MidiAssignment} from '../types/recording';
import {
  findAssignmentHolder,
  findRecording,
  mergeRecordingLists,
  type ListedRecording,
} from './recordingList';
import type {SettingsStore} from './settingsStore';

/** The recordings as this engine instance sees them. Actions reject with a user-facing message. */
export interface RecordingsState {
  recordings: readonly ListedRecording[];
  /** The copies that the engine restored from host state. */
  instanceCopies: readonly EngineRecording[];
  playingRecordingId: string | null;

  refreshFromEngine(): Promise<void>;
  refreshFromLibrary(): void;
  /** Returns the version that sounds in this instance, with all its points. */
  readRecording(id: string): Promise<EngineRecording>;

  selectRecording(id: string): Promise<void>;
  /** Selects and starts a recording, as its MIDI note does. */
  recallRecording(id: string): Promise<void>;
  renameRecording(id: string, name: string): Promise<void>;
  assignMidi(id: string, assignment: MidiAssignment | null): Promise<void>;
  deleteRecording(id: string): Promise<void>;
  /** Copies a project-only recording into the library. */
  addToLibrary(id: string): Promise<void>;
}

export type RecordingsStore = StoreApi<RecordingsState>;

export function createRecordingsStore(
  {engine, library}: Pick<Services, 'engine' | 'library'>,
  settings: SettingsStore,
): RecordingsStore {
  let latestSelectionId = 0;

  function isInLibrary(id: string): boolean {
    return findRecording(library.state.getState().recordings, id) !== undefined;
  }

  return createStore<RecordingsState>((set, get) => {
    /** Supplies `id` to the engine, then calls `select` unless a later selection has begun. */
    async function loadAndSelect(
      id: string,
      select: () => void,
    ): Promise<void> {
      const selectionId = ++latestSelectionId;
      const recording = await get().readRecording(id);
      if (selectionId === latestSelectionId) {
        engine.loadRecording(recording);
        select();
        await library.acknowledgeConflict(id);
      }
    }

    /** Makes the library's assignment apply to a restored copy. A project-only copy is imported first. */
    async function releaseCopy(copy: EngineRecording): Promise<void> {
      if (!isInLibrary(copy.id)) {
        await library.importRecording(copy);
      }
      engine.loadRecording(await library.readRecording(copy.id));
      engine.releaseInstanceRecording(copy.id);
    }

    return {
      recordings: library.state.getState().recordings,
      instanceCopies: [],
      playingRecordingId: null,

      async refreshFromEngine(): Promise<void> {
        const [instanceCopies, playingRecordingId] = await Promise.all([
          engine.readInstanceRecordings(),
          engine.readPlayingRecordingId(),
        ]);
        set({instanceCopies, playingRecordingId});
        get().refreshFromLibrary();
      },

      refreshFromLibrary(): void {
        const summaries = library.state.getState().recordings;
        set({recordings: mergeRecordingLists(summaries, get().instanceCopies)});
      },

      async readRecording(id: string): Promise<EngineRecording> {
        return (
          findRecording(get().instanceCopies, id) ?? library.readRecording(id)
        );
      },

      selectRecording(id: string): Promise<void> {
        return loadAndSelect(id, () =>
          settings.getState().updateEffect({selectedRecordingId: id}),
        );
      },

      recallRecording(id: string): Promise<void> {
        return loadAndSelect(id, () => engine.recallRecording(id));
      },

      renameRecording(id: string, name: string): Promise<void> {
        return library.renameRecording(id, name);
      },

      async assignMidi(
        id: string,
        assignment: MidiAssignment | null,
      ): Promise<void> {
        await library.assignMidi(id, assignment);
        const copies = await engine.readInstanceRecordings();
        const holder = assignment && findAssignmentHolder(copies, assignment);
        for (const copy of copies) {
          if (copy.id === id || copy === holder) {
            await releaseCopy(copy);
          }
        }
        await get().refreshFromEngine();
      },

      async deleteRecording(id: string): Promise<void> {
        if (isInLibrary(id)) {
          await library.deleteRecording(id);
        }
        engine.removeRecording(id);
        await Promise.all([
          get().refreshFromEngine(),
          settings.getState().refreshSettings(),
        ]);
      },

      async addToLibrary(id: string): Promise<void> {
        await library.importRecording(await get().readRecording(id));
      },
    };
  });
}

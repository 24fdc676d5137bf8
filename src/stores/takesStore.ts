import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Services} from '../services/services';
import type {Recording, Take} from '../types/recording';
import {getErrorMessage, type ShowMessage} from './errorMessage';
import type {RecordingsStore} from './recordingsStore';

/** A take that the user has neither saved nor discarded. */
export interface PendingTake {
  take: Take;
  /** The take's file. While it is null, the engine still holds the take. */
  draft: Recording | null;
  /** User-facing reason why the last operation on this take failed. */
  errorMessage: string | null;
}

/** Actions run one at a time, ignore a `takeId` that is no longer pending, and never reject. */
export interface TakesState {
  /** Oldest first. The name sheet shows the first. */
  pendingTakes: readonly PendingTake[];
  /** The user closed the name sheet while the first take could not be written. */
  isPostponed: boolean;

  /** Moves the engine's finished takes to draft files. */
  collectTakes(): Promise<void>;
  saveTake(takeId: number, name: string): Promise<void>;
  discardTake(takeId: number): Promise<void>;
  /** Saves under the default name; postpones the take if that fails. */
  dismissTake(takeId: number): Promise<void>;
  resumeTakes(): void;
  /** Saves every take under its default name, without changing the selection. */
  publishAllTakes(): Promise<void>;
}

export type TakesStore = StoreApi<TakesState>;

export function createTakesStore(
  {engine, library}: Pick<Services, 'engine' | 'library'>,
  recordings: RecordingsStore,
  showMessage: ShowMessage,
): TakesStore {
  const runExclusively = pLimit(1);

  return createStore<TakesState>((set, get) => {
    function findPendingTake(takeId: number): PendingTake | undefined {
      return get().pendingTakes.find(({take}) => take.takeId === takeId);
    }

    function upsertPendingTake(entry: PendingTake): void {
      const {pendingTakes} = get();
      const existing = findPendingTake(entry.take.takeId);
      set({
        pendingTakes: existing
          ? pendingTakes.map(other => (other === existing ? entry : other))
          : [...pendingTakes, entry],
        isPostponed: false,
      });
    }

    function reportFailure(take: Take, error: unknown): void {
      const draft = findPendingTake(take.takeId)?.draft ?? null;
      upsertPendingTake({take, draft, errorMessage: getErrorMessage(error)});
    }

    async function writeDraft(take: Take): Promise<Recording> {
      const {takeId, ...gesture} = take;
      const draft = await library.saveDraft(gesture);
      engine.removeTake(takeId);
      upsertPendingTake({take, draft, errorMessage: null});
      return draft;
    }

    /** A null `name` keeps the default name. */
    async function publishTake(
      entry: PendingTake,
      name: string | null,
    ): Promise<Recording> {
      const draft = entry.draft ?? (await writeDraft(entry.take));
      return library.publishDraft(draft.id, name ?? draft.name);
    }

    function selectRecording({id}: Recording): Promise<void> {
      return recordings
        .getState()
        .selectRecording(id)
        .catch(error => showMessage(getErrorMessage(error)));
    }

    /** Removes the take from `pendingTakes` if `operation` succeeds. */
    async function resolveTake(
      takeId: number,
      operation: (entry: PendingTake) => Promise<unknown>,
    ): Promise<void> {
      const entry = findPendingTake(takeId);
      if (entry === undefined) {
        return;
      }
      try {
        await operation(entry);
        set(({pendingTakes}) => ({
          pendingTakes: pendingTakes.filter(({take}) => take.takeId !== takeId),
        }));
      } catch (error) {
        reportFailure(entry.take, error);
      }
    }

    async function draftEngineTakes(): Promise<void> {
      for (const take of await engine.readTakes()) {
        await writeDraft(take).catch(error => reportFailure(take, error));
      }
    }

    return {
      pendingTakes: [],
      isPostponed: false,

      collectTakes: () => runExclusively(draftEngineTakes),

      saveTake: (takeId, name) =>
        runExclusively(() =>
          resolveTake(takeId, async entry =>
            selectRecording(await publishTake(entry, name)),
          ),
        ),

      discardTake: takeId =>
        runExclusively(() =>
          resolveTake(takeId, async ({draft}) =>
            draft
              ? library.deleteRecording(draft.id)
              : engine.removeTake(takeId),
          ),
        ),

      dismissTake: takeId =>
        runExclusively(async () => {
          await resolveTake(takeId, async entry => {
            const recording = await publishTake(entry, null);
            showMessage(`Kept as “${recording.name}”.`);
            await selectRecording(recording);
          });
          set({isPostponed: findPendingTake(takeId) !== undefined});
        }),

      resumeTakes: () => set({isPostponed: false}),

      publishAllTakes: () =>
        runExclusively(async () => {
          for (const {take} of get().pendingTakes) {
            await resolveTake(take.takeId, entry => publishTake(entry, null));
          }
        }),
    };
  });
}

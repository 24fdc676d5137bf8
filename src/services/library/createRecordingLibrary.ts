import type {ObservableState} from '../../types/observable';
import type {SyncActivity} from '../sync/syncBadge';
import {LibraryEditor} from './libraryEditor';
import {LIBRARY_MESSAGES, toLibraryError} from './libraryError';
import {createLibraryState} from './libraryState';
import type {RecordingLibrary} from './recordingLibrary';
import type {RecordingRepository} from './recordingRepository';

export function createRecordingLibrary(
  repository: RecordingRepository,
  syncActivity: ObservableState<SyncActivity>,
): RecordingLibrary {
  const {clock, createUuid} = repository.context;

  async function runEdit<Result>(
    edit: (editor: LibraryEditor) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      return await repository.runTransaction(transaction =>
        edit(new LibraryEditor(transaction, clock.getTimeMs())),
      );
    } catch (error) {
      throw toLibraryError(error, LIBRARY_MESSAGES.writeFailed);
    }
  }

  return {
    state: createLibraryState(repository, syncActivity),

    async loadRecordings() {
      try {
        await (repository.loadStatus === 'loaded'
          ? repository.rescanDirectory()
          : repository.ensureLoaded());
      } catch {
        // A failed load sets `loadError`; a failed rescan keeps the current list.
      }
    },

    async readRecording(id) {
      try {
        return await repository.readLiveRecording(id);
      } catch (error) {
        throw toLibraryError(error, LIBRARY_MESSAGES.readFailed);
      }
    },

    async saveDraft(gesture) {
      const id = createUuid();
      repository.setDraft(id, true);
      try {
        return await runEdit(editor => editor.addGesture(id, gesture));
      } catch (error) {
        repository.setDraft(id, false);
        throw error;
      }
    },

    async publishDraft(id, name) {
      const recording = await runEdit(editor =>
        editor.renameRecording(id, name),
      );
      repository.setDraft(id, false);
      return recording;
    },

    importRecording: recording =>
      runEdit(editor => editor.importRecording(recording)),

    async renameRecording(id, name) {
      await runEdit(editor => editor.renameRecording(id, name));
    },

    assignMidi: (id, assignment) =>
      runEdit(editor =>
        assignment ? editor.assignMidi(id, assignment) : editor.clearMidi(id),
      ),

    async deleteRecording(id) {
      await runEdit(editor => editor.deleteRecording(id));
      repository.setDraft(id, false);
    },

    async acknowledgeConflict(id) {
      if (repository.index.entries.get(id)?.hasConflictBadge) {
        await runEdit(editor => editor.acknowledgeConflict(id));
      }
    },
  };
}

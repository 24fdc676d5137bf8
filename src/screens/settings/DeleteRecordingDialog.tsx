import React from 'react';
import {useRecordings} from '../../hooks/useStores';
import {useSubmission} from '../../hooks/useSubmission';
import type {ListedRecording} from '../../stores/recordingList';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import type {OverlayControl} from '../../ui/Overlay';

interface DeleteRecordingDialogProps extends OverlayControl {
  recording: ListedRecording;
}

export function DeleteRecordingDialog({
  recording,
  isVisible,
  onClose,
}: DeleteRecordingDialogProps): React.JSX.Element {
  const deleteRecording = useRecordings(state => state.deleteRecording);
  const {errorMessage, submitOperation} = useSubmission(onClose);
  const scope =
    recording.syncState === 'project' ? 'this project' : 'all your devices';
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Delete “${recording.name}”?`}
      message={`It will be removed from ${scope}. You can’t undo this.`}
      error={errorMessage}
      confirmLabel="Delete"
      onConfirm={() => submitOperation(() => deleteRecording(recording.id))}
      onCancel={onClose}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import React, {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../design/tokens';
import {useRecordings} from '../../hooks/useStores';
import {useSubmission} from '../../hooks/useSubmission';
import {validateRecordingName} from '../../services/library/recordingName';
import type {ListedRecording} from '../../stores/recordingList';
import {IconButton} from '../../ui/IconButton';
import {TextField} from '../../ui/TextField';
import {useErrorToast} from './useErrorToast';

interface RenameFormProps {
  recording: ListedRecording;
  onClose: () => void;
}

/** Edits a name in its row. Only Cancel discards a valid edit; leaving the form saves it. */
export function RenameForm({
  recording: {id, name},
  onClose,
}: RenameFormProps): React.JSX.Element {
  const renameRecording = useRecordings(state => state.renameRecording);
  const showError = useErrorToast();
  const [text, setText] = useState(name);
  const unsavedName = useRef<string | null>(null);
  const {errorMessage, setErrorMessage, submitOperation} =
    useSubmission(closeForm);

  useEffect(
    () => () => {
      if (unsavedName.current !== null) {
        renameRecording(id, unsavedName.current).catch(showError);
      }
    },
    [id, renameRecording, showError],
  );

  function closeForm(): void {
    unsavedName.current = null;
    onClose();
  }

  function changeText(nextText: string): void {
    const result = validateRecordingName(nextText);
    unsavedName.current = result.isValid ? result.name : null;
    setText(nextText);
    // An empty field is a normal step in retyping, so it is reported only on submit.
    setErrorMessage(result.isValid || nextText === '' ? null : result.error);
  }

  function submitName(): void {
    const result = validateRecordingName(text);
    if (result.isValid) {
      submitOperation(() => renameRecording(id, result.name));
    } else {
      setErrorMessage(result.error);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Name"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
        trailing={
          <>
            <IconButton label="Cancel" icon={X} onPress={closeForm} />
            <IconButton
              label="Save"
              icon={Check}
              variant="primary"
              onPress={submitName}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {paddingHorizontal: space.lg, paddingVertical: space.md},
});

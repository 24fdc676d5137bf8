import React, {useEffect, useState} from 'react';
import {useTheme} from '../../design/theme';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useRecordings, useTakes} from '../../hooks/useStores';
import {
  createDefaultName,
  validateRecordingName,
} from '../../services/library/recordingName';
import type {PendingTake} from '../../stores/takesStore';
import {BottomSheet} from '../../ui/BottomSheet';
import {TextField} from '../../ui/TextField';
import {formatBarCount} from '../recordingText';
import {RecordingThumbnail} from '../RecordingThumbnail';

/** The sheet opens under the finger, where the second half of a double tap could hit Discard. */
const DISCARD_DELAY_MS = 500;

function useIsDiscardEnabled(isVisible: boolean): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(isVisible), DISCARD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return isEnabled;
}

interface TakeSheetProps {
  entry: PendingTake;
  isVisible: boolean;
}

function TakeSheet({entry, isVisible}: TakeSheetProps): React.JSX.Element {
  const {take, draft, errorMessage} = entry;
  const {controlHeight, isExtension} = useTheme();
  const accentColor = useAccentColor();
  const isDiscardEnabled = useIsDiscardEnabled(isVisible);
  const {saveTake, discardTake, dismissTake} = useTakes(state => state);
  const recordings = useRecordings(state => state.recordings);
  const [nameText, setNameText] = useState(
    () =>
      draft?.name ??
      createDefaultName(name =>
        recordings.some(recording => recording.name === name),
      ),
  );
  const [nameError, setNameError] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setNameText(text);
    setNameError(null);
  }

  function submitName(): void {
    const validation = validateRecordingName(nameText);
    if (validation.isValid) {
      saveTake(take.takeId, validation.name);
    } else {
      setNameError(validation.error);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="New recording"
      onClose={() => dismissTake(take.takeId)}
      actions={[
        {
          label: 'Discard',
          variant: 'danger',
          isDisabled: !isDiscardEnabled,
          onPress: () => discardTake(take.takeId),
        },
        {label: 'Save', variant: 'primary', onPress: submitName},
      ]}>
      <TextField
        label="Name"
        detail={formatBarCount(take.lengthBeats)}
        error={
          nameError ??
          (errorMessage && `${errorMessage} Your take is not lost.`)
        }
        leading={
          <RecordingThumbnail
            points={take.points}
            size={controlHeight}
            color={accentColor}
          />
        }
        value={nameText}
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        // The keyboard would cover most of a host's plugin window.
        autoFocus={!isExtension}
        selectTextOnFocus
        autoCorrect={false}
      />
    </BottomSheet>
  );
}

/** Asks for the name of each finished take in turn. */
export function NameSheet({
  isEnabled,
}: {
  isEnabled: boolean;
}): React.JSX.Element | null {
  const currentEntry = useTakes(state =>
    state.isPostponed ? undefined : state.pendingTakes.at(0),
  );
  // Outlives `currentEntry`, so that the sheet keeps its content while it animates out.
  const [shownEntry, setShownEntry] = useState(currentEntry);
  if (currentEntry !== undefined && currentEntry !== shownEntry) {
    setShownEntry(currentEntry);
  }
  return shownEntry === undefined ? null : (
    <TakeSheet
      key={shownEntry.take.takeId}
      entry={shownEntry}
      isVisible={isEnabled && currentEntry !== undefined}
    />
  );
}

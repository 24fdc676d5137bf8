import React, {useState} from 'react';
import {useSettings} from '../../hooks/useStores';
import {BottomSheet} from '../../ui/BottomSheet';
import {ErrorText} from '../../ui/ErrorText';
import {NumberField, NumberFieldGroup} from '../../ui/NumberField';
import type {OverlayControl} from '../../ui/Overlay';
import {NOTE_FORMAT} from './midiFormats';

export function HighlightNotesSheet(
  control: OverlayControl,
): React.JSX.Element {
  const midi = useSettings(state => state.midi);
  const updateMidi = useSettings(state => state.updateMidi);
  const [lowText, setLowText] = useState(String(midi.highlightLowNote));
  const [highText, setHighText] = useState(String(midi.highlightHighNote));
  const lowNote = NOTE_FORMAT.parseText(lowText);
  const highNote = NOTE_FORMAT.parseText(highText);
  const hasBothNotes = lowNote !== null && highNote !== null;
  const isValid = hasBothNotes && lowNote <= highNote;

  function saveRange(): void {
    if (isValid) {
      updateMidi({highlightLowNote: lowNote, highlightHighNote: highNote});
      control.onClose();
    }
  }

  return (
    <BottomSheet
      {...control}
      title="Highlight notes"
      description="From the lowest up, each note plays one column of the pad. Velocity sets the depth."
      actions={[
        {
          label: 'Save',
          variant: 'primary',
          isDisabled: !isValid,
          onPress: saveRange,
        },
      ]}>
      <NumberFieldGroup>
        <NumberField
          label="Lowest note"
          format={NOTE_FORMAT}
          text={lowText}
          onChangeText={setLowText}
        />
        <NumberField
          label="Highest note"
          format={NOTE_FORMAT}
          text={highText}
          onChangeText={setHighText}
        />
      </NumberFieldGroup>
      {hasBothNotes && !isValid && (
        <ErrorText message="The lowest note can’t be above the highest." />
      )}
    </BottomSheet>
  );
}

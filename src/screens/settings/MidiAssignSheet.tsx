import Radio from 'lucide-react-native/icons/radio';
import React, {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useMidiLearn} from '../../hooks/useMidiLearn';
import {useRecordings} from '../../hooks/useStores';
import {useSubmission} from '../../hooks/useSubmission';
import {findAssignmentHolder} from '../../stores/recordingList';
import type {ListedRecording} from '../../stores/recordingList';
import type {MidiAssignment} from '../../types/recording';
import {BottomSheet} from '../../ui/BottomSheet';
import {Button} from '../../ui/Button';
import {ErrorText} from '../../ui/ErrorText';
import {NoticeCard} from '../../ui/NoticeCard';
import {NumberField, NumberFieldGroup} from '../../ui/NumberField';
import type {OverlayControl} from '../../ui/Overlay';
import {useRootSize} from '../../ui/RootSize';
import {ScrollIntoView} from '../../ui/ScrollIntoView';
import {CHANNEL_FORMAT, NOTE_FORMAT} from './midiFormats';
import {suggestAssignment} from './suggestAssignment';

const HEIGHT_WITH_WARNING = 300;

interface MidiAssignSheetProps extends OverlayControl {
  recording: ListedRecording;
}

/** Edits the note and channel that start `recording`. */
export function MidiAssignSheet({
  recording,
  ...control
}: MidiAssignSheetProps): React.JSX.Element {
  const recordings = useRecordings(state => state.recordings);
  const assignMidi = useRecordings(state => state.assignMidi);
  const {errorMessage, submitOperation} = useSubmission(control.onClose);
  const canSheetGrow = useRootSize().height >= HEIGHT_WITH_WARNING;
  const [suggestion] = useState(() => suggestAssignment(recording, recordings));
  const [noteText, setNoteText] = useState(String(suggestion.note));
  const [channelText, setChannelText] = useState(String(suggestion.channel));
  const [isLearning, setIsLearning] = useState(false);

  useMidiLearn(control.isVisible && isLearning ? 'note' : 'off', message => {
    setNoteText(String(message.number));
    setChannelText(String(message.channel));
    setIsLearning(false);
  });

  const note = NOTE_FORMAT.parseText(noteText);
  const channel = CHANNEL_FORMAT.parseText(channelText);
  const assignment = note === null || channel === null ? null : {note, channel};
  const holder = assignment && findAssignmentHolder(recordings, assignment);
  const otherHolder = holder?.id === recording.id ? null : holder;

  function saveAssignment(value: MidiAssignment | null): void {
    submitOperation(() => assignMidi(recording.id, value));
  }

  // The steppers must not move when the warning appears. It goes above them
  // where the sheet grows upwards, and below them where the sheet scrolls.
  const warning = otherHolder && (
    <ScrollIntoView>
      <NoticeCard
        title={`Already used by “${otherHolder.name}”`}
        message={`Reassign moves note ${note}, channel ${channel} to this recording.`}
      />
    </ScrollIntoView>
  );

  return (
    <BottomSheet
      {...control}
      title="Assign MIDI"
      description={`Choose the note that starts “${recording.name}”.`}
      actions={[
        {
          label: 'Clear',
          isDisabled: recording.midiNote === null,
          onPress: () => saveAssignment(null),
        },
        {
          label: otherHolder ? 'Reassign' : 'Save',
          variant: 'primary',
          isDisabled: assignment === null,
          onPress: () => saveAssignment(assignment),
        },
      ]}>
      {canSheetGrow && warning}
      <NumberFieldGroup>
        <NumberField
          label="Note"
          format={NOTE_FORMAT}
          text={noteText}
          onChangeText={setNoteText}
        />
        <NumberField
          label="Channel"
          format={CHANNEL_FORMAT}
          text={channelText}
          onChangeText={setChannelText}
        />
        <Button
          label="Learn"
          text={isLearning ? 'Play a note…' : 'Learn'}
          hint="Takes the note and channel from the next note that you play."
          icon={Radio}
          isOn={isLearning}
          variant={isLearning ? 'primary' : 'secondary'}
          onPress={() => setIsLearning(!isLearning)}
          style={styles.learnButton}
        />
      </NumberFieldGroup>
      {!canSheetGrow && warning}
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  learnButton: {flexGrow: 1, flexBasis: 150, alignSelf: 'flex-end'},
});

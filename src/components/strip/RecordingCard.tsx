import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../design/theme';
import {maxFontScales, space} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {
  useEngineStatus,
  useRecordings,
  useSettings,
} from '../../hooks/useStores';
import {getErrorMessage} from '../../stores/errorMessage';
import type {ListedRecording} from '../../stores/recordingList';
import {AppText} from '../../ui/AppText';
import {useToast} from '../../ui/Toast';
import {Touchable} from '../../ui/Touchable';
import {formatBarCount} from '../recordingText';
import {RecordingThumbnail} from '../RecordingThumbnail';

export const CARD_SIZE = {width: 156, height: 52, borderRadius: 16} as const;

/** One recording in the strip. A tap starts it, as its MIDI note does. */
export const RecordingCard = memo(function RecordingCardView({
  recording,
}: {
  recording: ListedRecording;
}): React.JSX.Element {
  const {id, name, lengthBeats, previewPoints} = recording;
  const {colors} = useTheme();
  const accentColor = useAccentColor();
  const showToast = useToast();
  const recallRecording = useRecordings(state => state.recallRecording);
  const isSelected = useSettings(
    state => state.effect.selectedRecordingId === id,
  );
  const isWaiting = useEngineStatus(state => isSelected && state.isPlayWaiting);
  const isPlaying =
    useRecordings(state => state.playingRecordingId === id) && !isWaiting;

  const restingText = isPlaying ? 'Playing' : formatBarCount(lengthBeats);
  const statusText = isWaiting ? 'Waiting' : restingText;
  const cardColors = {
    backgroundColor: isPlaying ? colors.action : colors.card,
    borderColor: isSelected || isPlaying ? colors.action : colors.divider,
  };

  return (
    <Touchable
      label={`${name}, ${statusText}`}
      hint="Starts this recording."
      isOn={isSelected}
      onPress={() =>
        recallRecording(id).catch(error => showToast(getErrorMessage(error)))
      }
      style={[styles.card, cardColors, isWaiting && styles.waitingCard]}>
      <RecordingThumbnail points={previewPoints} color={accentColor} />
      <View style={styles.labels}>
        <AppText
          variant="control"
          color={isPlaying ? 'onAction' : 'text'}
          numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color={isPlaying ? 'onAction' : 'textSecondary'}
          maxFontSizeMultiplier={maxFontScales.control}
          numberOfLines={1}>
          {statusText}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 4.5,
    borderWidth: 1.5,
    // Explicit, because Android keeps the dashes when `borderStyle` is removed.
    borderStyle: 'solid',
  },
  waitingCard: {borderStyle: 'dashed'},
  labels: {flex: 1},
});

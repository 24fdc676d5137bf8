import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {RecordingThumbnail} from '../../components/RecordingThumbnail';
import {useTheme} from '../../design/theme';
import {radius, space} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useRecordings, useSettings} from '../../hooks/useStores';
import type {ListedRecording} from '../../stores/recordingList';
import {AppText} from '../../ui/AppText';
import {Touchable} from '../../ui/Touchable';
import {formatAssignment, formatLengthAndDate} from './formatters';
import {useErrorToast} from './useErrorToast';

interface RecordingOptionProps {
  recording: ListedRecording;
  /** Content below the details. */
  children?: React.ReactNode;
}

/** A recording's thumbnail and details. Pressing it selects the recording for Play. */
export function RecordingOption({
  recording,
  children,
}: RecordingOptionProps): React.JSX.Element {
  const {id, name} = recording;
  const {colors} = useTheme();
  const accentColor = useAccentColor();
  const isSelected = useSettings(
    state => state.effect.selectedRecordingId === id,
  );
  const isPlaying = useRecordings(state => state.playingRecordingId === id);
  const selectRecording = useRecordings(state => state.selectRecording);
  const showError = useErrorToast();
  const details = [formatLengthAndDate(recording), formatAssignment(recording)];
  const markerColors = {
    backgroundColor: colors.action,
    borderColor: colors.card,
  };

  return (
    <Touchable
      role="radio"
      label={[name, ...details, ...(isPlaying ? ['playing'] : [])].join(', ')}
      isOn={isSelected}
      onPress={() => selectRecording(id).catch(showError)}
      style={styles.option}>
      <View>
        <RecordingThumbnail
          points={recording.previewPoints}
          color={accentColor}
        />
        {(isSelected || isPlaying) && (
          <View style={[styles.marker, markerColors]}>
            {isPlaying ? (
              <Play size={10} color={colors.onAction} fill={colors.onAction} />
            ) : (
              <Check size={12} color={colors.onAction} strokeWidth={3.5} />
            )}
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ))}
        {children && <View style={styles.footer}>{children}</View>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 10,
  },
  text: {flex: 1},
  footer: {alignItems: 'flex-start', marginTop: space.xs},
  marker: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});

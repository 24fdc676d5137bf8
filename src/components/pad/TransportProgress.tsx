import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {
  accents,
  darkColors,
  darkSurface,
  radius,
  space,
} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSharedField} from '../../hooks/useSharedField';
import {
  useEngineStatus,
  useRecordings,
  useSettings,
} from '../../hooks/useStores';
import {findRecording} from '../../stores/recordingList';
import {MAX_RECORDING_BEATS} from '../../types/recording';
import {AppText} from '../../ui/AppText';
import {LiveText} from './LiveText';
import {formatBarProgress, getBeatsUntilBar} from './transportText';

interface ProgressPillProps {
  liveStatus: LiveStatus;
  title: string;
  color: string;
  isWaiting: boolean;
  beatField: 'recordedBeats' | 'playbackBeat';
  lengthBeats: number;
}

function ProgressPill({
  liveStatus,
  title,
  color,
  isWaiting,
  beatField,
  lengthBeats,
}: ProgressPillProps): React.JSX.Element {
  const {status} = liveStatus;
  const elapsedBeats = useSharedField(status, beatField);
  const text = useDerivedValue(() =>
    isWaiting
      ? `Starts in ${getBeatsUntilBar(status.value)}`
      : formatBarProgress(elapsedBeats.value, lengthBeats),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: isWaiting ? 0 : elapsedBeats.value / lengthBeats}],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        <Animated.View
          style={[styles.fill, {backgroundColor: color}, fillStyle]}
        />
        <View style={[styles.dot, {backgroundColor: color}]} />
        <AppText variant="control" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <LiveText
          testID="transport-progress"
          variant="caption"
          text={text}
          style={styles.progress}
        />
      </View>
    </View>
  );
}

/** The progress of the take being recorded or, if there is none, of playback. */
export function TransportProgress({
  liveStatus,
}: {
  liveStatus: LiveStatus;
}): React.JSX.Element | null {
  const accentColor = useAccentColor();
  const isRecordArmed = useEngineStatus(state => state.isRecordArmed);
  const isRecording = useEngineStatus(state => state.isRecording);
  const isPlayWaiting = useEngineStatus(state => state.isPlayWaiting);
  const selectedId = useSettings(state => state.effect.selectedRecordingId);
  const recording = useRecordings(state =>
    findRecording(
      state.recordings,
      isPlayWaiting ? selectedId : state.playingRecordingId,
    ),
  );

  if (isRecordArmed || isRecording) {
    return (
      <ProgressPill
        liveStatus={liveStatus}
        title="Rec"
        color={accents.record}
        isWaiting={isRecordArmed}
        beatField="recordedBeats"
        lengthBeats={MAX_RECORDING_BEATS}
      />
    );
  }
  return recording === undefined ? null : (
    <ProgressPill
      liveStatus={liveStatus}
      title={recording.name}
      color={accentColor}
      isWaiting={isPlayWaiting}
      beatField="playbackBeat"
      lengthBeats={recording.lengthBeats}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 36,
    alignItems: 'flex-start',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    height: 30,
    paddingHorizontal: space.md,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: darkColors.fill,
  },
  fill: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0.3,
    transformOrigin: 'left',
  },
  dot: {width: 8, height: 8, borderRadius: radius.pill},
  title: {flexShrink: 1, maxWidth: 112, color: darkSurface.text},
  progress: {width: 88, textAlign: 'right'},
});

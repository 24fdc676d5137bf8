import React, {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useRecordings} from '../../hooks/useStores';
import type {RecordingPoint} from '../../types/recording';
import {buildGesturePath} from '../gesturePath';
import type {PadSize} from './padState';

function usePlayingPoints(): readonly RecordingPoint[] | null {
  const playingId = useRecordings(state => state.playingRecordingId);
  const readRecording = useRecordings(state => state.readRecording);
  const [points, setPoints] = useState<readonly RecordingPoint[] | null>(null);

  useEffect(() => {
    if (playingId === null) {
      return undefined;
    }
    let isCurrent = true;
    readRecording(playingId).then(
      recording => isCurrent && setPoints(recording.points),
      // The engine can play a bank entry whose file is unreadable; it then has no path.
      () => isCurrent && setPoints(null),
    );
    return () => {
      isCurrent = false;
      setPoints(null);
    };
  }, [playingId, readRecording]);

  return points;
}

/** The path of the recording that is playing. */
export function PlaybackPath({
  size,
}: {
  size: PadSize;
}): React.JSX.Element | null {
  const accentColor = useAccentColor();
  const points = usePlayingPoints();
  const path = useMemo(
    () => points && buildGesturePath(points, size),
    [points, size],
  );
  if (path === null) {
    return null;
  }
  return (
    <Svg {...size} testID="playback-path" style={StyleSheet.absoluteFill}>
      <Path
        d={path}
        fill="none"
        stroke={accentColor}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../design/theme';
import {accents, radius} from '../design/tokens';
import type {RecordingPoint} from '../types/recording';
import {buildGesturePath} from './gesturePath';

interface RecordingThumbnailProps {
  points: readonly RecordingPoint[];
  size?: number;
  color?: string;
}

/** A miniature pad that shows a recording's path. */
export function RecordingThumbnail({
  points,
  size = 40,
  color = accents.roll,
}: RecordingThumbnailProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, {backgroundColor: colors.capsule}]}>
      <Svg width={size} height={size}>
        <Path
          d={buildGesturePath(points, {
            width: size,
            height: size,
            inset: size / 7,
          })}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radius.thumbnail, pointerEvents: 'none'},
});

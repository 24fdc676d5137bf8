import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../design/theme';
import {accents, radius} from '../design/tokens';
import type {RecordingPoint} from '../types/recording';
import {buildGesturePath, selectTouchDowns} from './gesturePath';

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
  const bounds = {width: size, height: size, inset: size / 7};
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, {backgroundColor: colors.capsule}]}>
      <Svg width={size} height={size}>
        <G
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={buildGesturePath(points, bounds)} strokeWidth={2} />
          <Path
            d={buildGesturePath(selectTouchDowns(points), bounds)}
            strokeWidth={6}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radius.thumbnail, pointerEvents: 'none'},
});

import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {accents, darkSurface, radius, space} from '../../design/tokens';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSampledValue} from '../../hooks/useSampledValue';
import {useSharedField} from '../../hooks/useSharedField';
import {PadCaption} from './PadCaption';

const TRACK_WIDTH = 40;
const RANGE_DB = 60;
const CLIPPING_LEVEL = 0.99;

interface LevelMeterProps {
  liveStatus: LiveStatus;
  height: number;
}

/** The input's peak level on a decibel scale; red while the input clips. */
export function LevelMeter({
  liveStatus,
  height,
}: LevelMeterProps): React.JSX.Element {
  const {status, sampleTick} = liveStatus;
  const level = useSampledValue(
    useSharedField(status, 'inputLevel'),
    sampleTick,
    0,
  );
  const barWidth = useDerivedValue(() => {
    const levelDb = 20 * Math.log10(level.value);
    return Math.round(TRACK_WIDTH * clamp(1 + levelDb / RANGE_DB, 0, 1));
  });
  const isClipping = useDerivedValue(
    () => status.value.inputLevel >= CLIPPING_LEVEL,
  );
  const barStyle = useAnimatedStyle(() => ({
    transform: [{translateX: barWidth.value - TRACK_WIDTH}],
  }));
  const clippingStyle = useAnimatedStyle(() => ({
    opacity: isClipping.value ? 1 : 0,
  }));

  return (
    <View style={[styles.meter, {height}]}>
      <PadCaption text="In" />
      <View testID="input-meter" style={styles.track}>
        <Animated.View
          testID="input-meter-bar"
          style={[styles.bar, barStyle]}
        />
        <Animated.View style={[styles.clipping, clippingStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    position: 'absolute',
    top: 0,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  track: {
    width: TRACK_WIDTH,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: darkSurface.lineStrong,
  },
  bar: {...StyleSheet.absoluteFillObject, backgroundColor: accents.success},
  clipping: {...StyleSheet.absoluteFillObject, backgroundColor: accents.record},
});

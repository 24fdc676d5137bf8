import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useTheme} from '../../design/theme';
import {radius} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import type {LiveStatus} from '../../hooks/useLiveStatus';
import {useSettings} from '../../hooks/useStores';
import {LiveText} from '../pad/LiveText';
import {formatBpm} from './bpmText';

/** The standalone clock is always in 4/4. */
const BEAT_INDEXES = [0, 1, 2, 3];
const DOT_SIZE = 12;
const DOT_PITCH = 18;

/** The running tempo, and the current beat of the bar. */
export function BeatIndicator({
  liveStatus,
}: {
  liveStatus: LiveStatus;
}): React.JSX.Element {
  const {status} = liveStatus;
  const {colors} = useTheme();
  const backgroundColor = useAccentColor();
  const standaloneBpmText = useSettings(state =>
    formatBpm(state.effect.standaloneBpm),
  );
  const tempoText = useDerivedValue(() => {
    const {isMidiClockLocked, bpm} = status.value;
    return `${isMidiClockLocked ? bpm.toFixed(1) : standaloneBpmText} BPM`;
  });
  const beatIndex = useDerivedValue(() => Math.floor(status.value.beatInBar));
  const currentBeatStyle = useAnimatedStyle(() => ({
    transform: [{translateX: beatIndex.value * DOT_PITCH}],
  }));

  return (
    <View style={styles.indicator}>
      <LiveText
        testID="tempo-readout"
        variant="readout"
        text={tempoText}
        style={[styles.tempo, {color: colors.text}]}
      />
      <View style={styles.dots}>
        {BEAT_INDEXES.map(index => (
          <View
            key={index}
            style={[styles.dot, {backgroundColor: colors.track}]}
          />
        ))}
        <Animated.View
          style={[
            styles.dot,
            styles.currentBeat,
            {backgroundColor},
            currentBeatStyle,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {flexDirection: 'row', alignItems: 'center'},
  tempo: {flex: 1, minWidth: 0},
  dots: {flexDirection: 'row', gap: DOT_PITCH - DOT_SIZE},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill},
  currentBeat: {position: 'absolute'},
});

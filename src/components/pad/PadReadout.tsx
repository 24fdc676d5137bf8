import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useShallow} from 'zustand/react/shallow';
import {darkSurface, space} from '../../design/tokens';
import {useSettings} from '../../hooks/useStores';
import {AccessibleTitle} from './AccessibleTitle';
import {LiveText} from './LiveText';
import {
  formatReadoutDetail,
  formatReadoutTitle,
  selectRateSettings,
} from './padText';
import type {PadValues} from './usePadValues';

const IDLE_OPACITY = 0.55;

interface PadReadoutProps {
  pad: PadValues;
  top: number;
}

/** The rate that is sounding, with its cycle length and depth. */
export function PadReadout({pad, top}: PadReadoutProps): React.JSX.Element {
  const {state, isEngaged, sampledState} = pad;
  const settings = useSettings(useShallow(selectRateSettings));
  const isFreeHz = settings.beatMode === 'freeHz';
  // A division shows at once. Numbers change continuously, so they are sampled.
  const titleState = isFreeHz ? sampledState : state;
  const title = useDerivedValue(() =>
    formatReadoutTitle(titleState.value, settings),
  );
  const detail = useDerivedValue(() => formatReadoutDetail(sampledState.value));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: isEngaged.value ? 1 : IDLE_OPACITY,
  }));

  return (
    <View testID="pad-readout" style={[styles.readout, {top}]}>
      <Animated.View style={titleStyle}>
        <LiveText testID="pad-readout-title" variant="readout" text={title} />
      </Animated.View>
      <LiveText
        testID="pad-readout-detail"
        variant="caption"
        text={detail}
        style={styles.detail}
      />
      <AccessibleTitle title={title} state={titleState} isFreeHz={isFreeHz} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    left: space.lg,
    width: 176,
    pointerEvents: 'none',
  },
  detail: {color: darkSurface.textSecondary},
});

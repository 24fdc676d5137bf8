import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {useShallow} from 'zustand/react/shallow';
import {darkSurface, space} from '../../design/tokens';
import {useSettings} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {LiveText} from './LiveText';
import {
  formatReadoutDetail,
  formatReadoutTitle,
  selectRateSettings,
} from './padText';
import {useAccessibleTitle} from './useAccessibleTitle';
import type {PadValues} from './usePadValues';

const IDLE_OPACITY = 0.55;

interface PadReadoutProps {
  pad: PadValues;
  textTick: DerivedValue<number>;
  top: number;
}

/** The rate that is sounding, with its cycle length and depth. */
export function PadReadout({
  pad,
  textTick,
  top,
}: PadReadoutProps): React.JSX.Element {
  const {state, isEngaged} = pad;
  const settings = useSettings(useShallow(selectRateSettings));
  const title = useDerivedValue(() =>
    formatReadoutTitle(state.value, settings),
  );
  const detail = useSharedValue('');
  useAnimatedReaction(
    () => textTick.value,
    () => {
      detail.value = formatReadoutDetail(state.value);
    },
  );
  const accessibleTitle = useAccessibleTitle(
    title,
    pad,
    settings.beatMode === 'freeHz',
  );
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
      <AppText style={styles.accessibleTitle}>{accessibleTitle}</AppText>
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
  // Transparent rather than hidden: screen readers skip a view whose opacity is 0.
  accessibleTitle: {...StyleSheet.absoluteFillObject, color: 'transparent'},
});

import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useShallow} from 'zustand/react/shallow';
import {darkSurface, space} from '../../design/tokens';
import {useSampledValue} from '../../hooks/useSampledValue';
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
/** Android reads "transparent", whose value is 0, as unset and draws the text. */
const TRANSPARENT_TEXT_COLOR = 'rgba(255, 255, 255, 0)';

interface PadReadoutProps {
  pad: PadValues;
  top: number;
}

/** The rate that is sounding, with its cycle length and depth. */
export function PadReadout({pad, top}: PadReadoutProps): React.JSX.Element {
  const {state, isEngaged, sampleTick} = pad;
  const settings = useSettings(useShallow(selectRateSettings));
  const title = useDerivedValue(() =>
    formatReadoutTitle(state.value, settings),
  );
  const detail = useDerivedValue(() => formatReadoutDetail(state.value));
  const sampledTitle = useSampledValue(title, sampleTick, '');
  const sampledDetail = useSampledValue(detail, sampleTick, '');
  const isFreeHz = settings.beatMode === 'freeHz';
  const shownTitle = useDerivedValue(() =>
    isFreeHz ? sampledTitle.value : title.value,
  );
  const accessibleTitle = useAccessibleTitle(title, pad, isFreeHz);
  const titleStyle = useAnimatedStyle(() => ({
    opacity: isEngaged.value ? 1 : IDLE_OPACITY,
  }));

  return (
    <View testID="pad-readout" style={[styles.readout, {top}]}>
      <Animated.View style={titleStyle}>
        <LiveText
          testID="pad-readout-title"
          variant="readout"
          text={shownTitle}
        />
      </Animated.View>
      <LiveText
        testID="pad-readout-detail"
        variant="caption"
        text={sampledDetail}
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
  accessibleTitle: {
    ...StyleSheet.absoluteFillObject,
    color: TRANSPARENT_TEXT_COLOR,
  },
});

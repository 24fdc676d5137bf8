import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Line} from 'react-native-svg';
import {darkSurface, space} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useSharedField} from '../../hooks/useSharedField';
import type {EffectSettings, ReverseMode} from '../../types/settings';
import {PadCaption} from './PadCaption';
import {getPadHeaderLayout} from './padHeaderLayout';
import type {PadLayerProps} from './usePadValues';

const REVERSED_OPACITY = 0.16;

/** Returns the Reverse setting as it applies: only a roll with some intensity reverses. */
export function selectReverseMode({
  effect,
}: {
  effect: EffectSettings;
}): ReverseMode {
  const canReverse =
    effect.fxMode === 'roll' &&
    (effect.reverse === 'always' || effect.intensity > 0);
  return canReverse ? effect.reverse : 'never';
}

interface ReverseBandProps extends PadLayerProps {
  mode: Exclude<ReverseMode, 'never'>;
}

/** Marks where a roll plays backwards, and lights up while it does. */
export function ReverseBand({
  pad,
  size,
  mode,
}: ReverseBandProps): React.JSX.Element {
  const backgroundColor = useAccentColor();
  const isReversed = useSharedField(pad.state, 'isReversed');
  const tintStyle = useAnimatedStyle(() => ({
    opacity: isReversed.value ? REVERSED_OPACITY : 0,
  }));
  const {bandHeight, isReadoutBelowBand} = getPadHeaderLayout(size, true);

  return (
    <View
      style={[
        styles.band,
        isReadoutBelowBand ? styles.captionAtStart : styles.captionAtEnd,
        {height: bandHeight},
      ]}>
      {mode === 'top' && (
        <>
          <Animated.View
            style={[StyleSheet.absoluteFill, {backgroundColor}, tintStyle]}
          />
          <Svg width={size.width} height={1} style={styles.line}>
            <Line
              x2={size.width}
              y1={0.5}
              y2={0.5}
              stroke={darkSurface.lineStrong}
              strokeDasharray="3 4"
            />
          </Svg>
        </>
      )}
      <PadCaption text={mode === 'top' ? 'Reverse' : 'Always reversed'} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
  },
  captionAtStart: {alignItems: 'flex-start', justifyContent: 'center'},
  captionAtEnd: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
  line: {position: 'absolute', left: 0, bottom: 0},
});

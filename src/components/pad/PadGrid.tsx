import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {darkSurface} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useSharedField} from '../../hooks/useSharedField';
import {useSettings} from '../../hooks/useStores';
import {ZONE_COUNT} from '../../services/engine/displayFormulas';
import type {PadLayerProps} from './usePadValues';

const SOUNDING_OPACITY = 0.18;
/** For a zone that waits for the beat, and in Free Hz, where zones are only a scale. */
const FAINT_OPACITY = 0.07;

/** The zone lines, and the highlight of the zone under the cursor. */
export function PadGrid({pad, size}: PadLayerProps): React.JSX.Element {
  const {state, zoneIndex, isEngaged, isWaiting, heldOpacity} = pad;
  const backgroundColor = useAccentColor();
  const isBeatMode = useSettings(({effect}) => effect.beatMode === 'beat');
  const divisionIndex = useSharedField(state, 'divisionIndex');
  const zoneWidth = size.width / ZONE_COUNT;

  const cursorZoneStyle = useAnimatedStyle(() => {
    const isSounding = isBeatMode && !isWaiting.value;
    return {
      opacity:
        heldOpacity.value * (isSounding ? SOUNDING_OPACITY : FAINT_OPACITY),
      transform: [{translateX: zoneIndex.value * zoneWidth}],
    };
  });
  // The previous division keeps sounding until the new one reaches its grid line.
  const outgoingZoneStyle = useAnimatedStyle(() => ({
    opacity: isEngaged.value && isWaiting.value ? SOUNDING_OPACITY : 0,
    transform: [{translateX: divisionIndex.value * zoneWidth}],
  }));

  const zoneStyle = [styles.zone, {width: zoneWidth, backgroundColor}];
  const linePath = Array.from(
    {length: ZONE_COUNT - 1},
    (_, index) =>
      `M${Math.round((index + 1) * zoneWidth) - 0.5} 0V${size.height}`,
  ).join('');

  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={linePath} stroke={darkSurface.line} />
      </Svg>
      <Animated.View style={[zoneStyle, outgoingZoneStyle]} />
      <Animated.View testID="pad-zone" style={[zoneStyle, cursorZoneStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  zone: {position: 'absolute', top: 0, bottom: 0, left: 0},
});

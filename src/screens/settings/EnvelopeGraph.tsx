import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../design/theme';
import {accents, darkSurface, radius, space} from '../../design/tokens';
import {getEnvelopeLevel} from '../../services/engine/displayFormulas';
import type {EffectSettings} from '../../types/settings';
import {useIsShortWindow} from '../../ui/RootSize';

const HEIGHT = 88;
const SHORT_WINDOW_HEIGHT = 60;
const VERTICAL_INSET = 10;
/** A multiple of 100, so that a sample falls on the peak at every slider step. */
const SEGMENT_COUNT = 200;
const GRID_PHASES = [0.25, 0.5, 0.75];

/** Returns the gain over one cycle, with the pad's y at its maximum, as SVG coordinates. */
function buildGainPoints(
  {riseFall, curve, intensity}: EffectSettings,
  width: number,
  height: number,
): string {
  return Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const phase = index / SEGMENT_COUNT;
    const attenuation =
      intensity * (1 - getEnvelopeLevel(phase, riseFall, curve));
    const y = VERTICAL_INSET + attenuation * (height - 2 * VERTICAL_INSET);
    return `${(phase * width).toFixed(1)},${y.toFixed(1)}`;
  }).join(' ');
}

/** A graph of the volume over one cycle. */
export function EnvelopeGraph({
  effect,
}: {
  effect: EffectSettings;
}): React.JSX.Element {
  const {colors, isDark} = useTheme();
  const [width, setWidth] = useState(0);
  const height = useIsShortWindow() ? SHORT_WINDOW_HEIGHT : HEIGHT;
  const points = buildGainPoints(effect, width, height);
  const gridLines = GRID_PHASES.map(phase => `M${phase * width},0 V${height}`);
  const accent = accents[effect.fxMode];
  const backgroundColor = isDark ? colors.page : darkSurface.background;
  return (
    <View
      accessible
      role="img"
      aria-label="Volume over one cycle"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.graph, {backgroundColor}]}>
      <Svg width="100%" height={height}>
        <Path d={gridLines.join(' ')} stroke={darkSurface.line} />
        <Path d={`M${points} V${height} H0 Z`} fill={accent} opacity={0.28} />
        <Path
          testID="envelope-curve"
          d={`M${points}`}
          fill="none"
          stroke={accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  graph: {
    marginHorizontal: space.sm,
    marginTop: space.sm,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});

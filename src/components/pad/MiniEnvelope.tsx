import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {darkSurface, space} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useSettings} from '../../hooks/useStores';
import {getEnvelopeLevel} from '../../services/engine/displayFormulas';
import {RING_RADIUS} from './PadCursor';
import type {PadSize} from './padState';
import type {PadLayerProps} from './usePadValues';

const WIDTH = 72;
const HEIGHT = 28;
const MARKER_RADIUS = 3;
const CURSOR_DISTANCE = RING_RADIUS + space.md;
/** The zone labels occupy this much of the pad's bottom edge. */
const LABEL_CLEARANCE = 28;
const SVG_WIDTH = WIDTH + 2 * MARKER_RADIUS;
const SVG_HEIGHT = HEIGHT + 2 * MARKER_RADIUS;
const SEGMENTS_PER_SLOPE = 12;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Samples the rise and the fall separately, so that the peak is always a vertex. */
function sampleEnvelope(
  riseFall: number,
  curve: number,
): {x: number; level: number}[] {
  const peakPhase = clamp(riseFall, 0.01, 0.99);
  return Array.from({length: 2 * SEGMENTS_PER_SLOPE + 1}, (_, index) => {
    const ramp = index / SEGMENTS_PER_SLOPE;
    const phase =
      ramp <= 1 ? ramp * peakPhase : 1 - (2 - ramp) * (1 - peakPhase);
    return {x: phase * WIDTH, level: getEnvelopeLevel(phase, riseFall, curve)};
  });
}

/** Places the curve below the cursor, else above it, else on the side with more room. */
function getFramePosition(
  x: number,
  y: number,
  {width, height}: PadSize,
): {left: number; top: number} {
  'worklet';
  const cursorX = x * width;
  const cursorY = (1 - y) * height;
  const left = clamp(cursorX - WIDTH / 2, space.sm, width - WIDTH - space.sm);
  if (cursorY + CURSOR_DISTANCE + HEIGHT <= height - LABEL_CLEARANCE) {
    return {left, top: cursorY + CURSOR_DISTANCE};
  }
  if (cursorY - CURSOR_DISTANCE - HEIGHT >= space.sm) {
    return {left, top: cursorY - CURSOR_DISTANCE - HEIGHT};
  }
  return {
    left:
      x < 0.5 ? cursorX + CURSOR_DISTANCE : cursorX - CURSOR_DISTANCE - WIDTH,
    top: cursorY - HEIGHT / 2,
  };
}

/** The gain over one cycle at the current depth, beside the cursor. */
export function MiniEnvelope({pad, size}: PadLayerProps): React.JSX.Element {
  const {x, y, phase, depth, isEngaged, heldOpacity} = pad;

  const accentColor = useAccentColor();
  const isMotionReduced = useReducedMotion();
  const riseFall = useSettings(state => state.effect.riseFall);
  const curve = useSettings(state => state.effect.curve);
  const samples = useMemo(
    () => sampleEnvelope(riseFall, curve),
    [curve, riseFall],
  );

  // Whole points, so that the path is rebuilt only when the change is visible.
  const amplitude = useDerivedValue(() => Math.round(depth.value * HEIGHT));
  const curvePath = useDerivedValue(() => {
    const vertices = samples.map(
      sample =>
        `${sample.x.toFixed(1)} ${(
          amplitude.value *
          (1 - sample.level)
        ).toFixed(1)}`,
    );
    return `M${vertices.join('L')}`;
  });
  const strokeProps = useAnimatedProps(() => ({d: curvePath.value}));
  const fillProps = useAnimatedProps(() => ({
    d: `${curvePath.value}V${HEIGHT}H0Z`,
  }));

  const frameStyle = useAnimatedStyle(() => {
    const {left, top} = getFramePosition(x.value, y.value, size);
    return {
      opacity: heldOpacity.value,
      transform: [{translateX: left}, {translateY: top}],
    };
  });
  const markerStyle = useAnimatedStyle(() => {
    const level = getEnvelopeLevel(phase.value, riseFall, curve);
    return {
      opacity: isEngaged.value && !isMotionReduced ? 1 : 0,
      transform: [
        {translateX: phase.value * WIDTH},
        {translateY: amplitude.value * (1 - level)},
      ],
    };
  });

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <Svg
        width={SVG_WIDTH}
        height={SVG_HEIGHT}
        viewBox={`${-MARKER_RADIUS} ${-MARKER_RADIUS} ${SVG_WIDTH} ${SVG_HEIGHT}`}>
        <AnimatedPath
          animatedProps={fillProps}
          fill={accentColor}
          fillOpacity={0.4}
        />
        <AnimatedPath
          animatedProps={strokeProps}
          fill="none"
          stroke={darkSurface.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View style={[styles.marker, markerStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: -MARKER_RADIUS, top: -MARKER_RADIUS},
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
    backgroundColor: darkSurface.text,
  },
});

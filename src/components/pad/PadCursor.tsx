import Lock from 'lucide-react-native/icons/lock';
import React, {useId} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {darkSurface} from '../../design/tokens';
import {useAccentColor} from '../../hooks/useAccentColor';
import {useSharedField} from '../../hooks/useSharedField';
import type {PadLayerProps} from './usePadValues';

const GLOW_RADIUS = 120;
/** Wider than a fingertip, so that the pulse shows around it. */
export const RING_RADIUS = 38;
const RIM_RADIUS = 22;
const CORE_RADIUS = 17;
const PULSE_START_SCALE = 0.8;
const PULSE_GROWTH = 0.45;

function Glow({color}: {color: string}): React.JSX.Element {
  const gradientId = useId();
  return (
    <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.26} />
          <Stop offset={0.75} stopColor={color} stopOpacity={0.07} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={GLOW_RADIUS}
        cy={GLOW_RADIUS}
        r={GLOW_RADIUS}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}

/** The cursor: hollow while it waits for the beat, and pulsing once per cycle while it sounds. */
export function PadCursor({pad, size}: PadLayerProps): React.JSX.Element {
  const {state, x, y, phase, isEngaged, isWaiting, heldOpacity} = pad;
  const {width, height} = size;
  const borderColor = useAccentColor();
  const isMotionReduced = useReducedMotion();
  const isLatched = useSharedField(state, 'isLatched');

  const cursorStyle = useAnimatedStyle(() => ({
    opacity: heldOpacity.value,
    transform: [
      {translateX: x.value * width},
      {translateY: (1 - y.value) * height},
    ],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: isEngaged.value ? 1 : 0.35,
  }));
  const pulseStyle = useAnimatedStyle(() => {
    const progress = isMotionReduced ? 0.4 : phase.value;
    return {
      opacity: isEngaged.value && !isWaiting.value ? 1 - 0.8 * progress : 0,
      transform: [{scale: PULSE_START_SCALE + PULSE_GROWTH * progress}],
    };
  });
  const waitingStyle = useAnimatedStyle(() => ({
    opacity: isWaiting.value ? 1 : 0,
  }));
  const coreStyle = useAnimatedStyle(() => ({
    opacity: isWaiting.value ? 0.2 : 1,
  }));
  const lockStyle = useAnimatedStyle(() => ({
    opacity: isLatched.value ? 1 : 0,
  }));

  return (
    <Animated.View testID="pad-cursor" style={[styles.cursor, cursorStyle]}>
      <Animated.View style={glowStyle}>
        <Glow color={borderColor} />
      </Animated.View>
      <Animated.View
        testID="pad-pulse"
        style={[styles.pulse, {borderColor}, pulseStyle]}
      />
      <Animated.View style={[styles.waitingRing, waitingStyle]} />
      <View style={[styles.rim, {borderColor}]} />
      <Animated.View style={[styles.core, coreStyle]}>
        <Animated.View style={lockStyle}>
          <Lock size={16} strokeWidth={2.5} color={darkSurface.background} />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

function createCircleStyle(circleRadius: number): ViewStyle {
  return {
    position: 'absolute',
    left: GLOW_RADIUS - circleRadius,
    top: GLOW_RADIUS - circleRadius,
    width: 2 * circleRadius,
    height: 2 * circleRadius,
    borderRadius: circleRadius,
  };
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: -GLOW_RADIUS,
    top: -GLOW_RADIUS,
    width: 2 * GLOW_RADIUS,
    height: 2 * GLOW_RADIUS,
  },
  pulse: {...createCircleStyle(RING_RADIUS), borderWidth: 2},
  waitingRing: {
    ...createCircleStyle(RING_RADIUS),
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: darkSurface.textSecondary,
  },
  rim: {
    ...createCircleStyle(RIM_RADIUS),
    borderWidth: RIM_RADIUS - CORE_RADIUS + 1,
  },
  core: {
    ...createCircleStyle(CORE_RADIUS),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkSurface.text,
  },
});

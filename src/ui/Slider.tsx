import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DimensionValue, StyleProp, ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../design/theme';
import {radius, shadows, sizes} from '../design/tokens';
import {getAdjustableProps} from './adjustableProps';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
/** The axis on which a finger first moves this far decides between a drag and a scroll. */
const DRAG_THRESHOLD = 6;
const STEPS_PER_UNIT = 100;

export interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  valueText: string;
  range: {min: number; max: number};
  /** Receives values rounded to 0.01. */
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** A horizontal slider, filled from 0. A vertical drag scrolls and leaves it unchanged. */
export function Slider({
  label,
  value,
  valueText,
  range: {min, max},
  onChange,
  style,
}: SliderProps): React.JSX.Element {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const position = (value - min) / (max - min);
  const zeroPosition = Math.max(0, -min / (max - min));

  function changePosition(nextPosition: number): void {
    const exactValue = min + nextPosition * (max - min);
    const roundedValue =
      Math.round(exactValue * STEPS_PER_UNIT) / STEPS_PER_UNIT;
    onChange(Math.min(max, Math.max(min, roundedValue)));
  }

  function moveThumb({x}: {x: number}): void {
    changePosition((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveThumb)
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveThumb),
  );

  const fillStyle = {
    left: toPercentage(Math.min(position, zeroPosition)),
    width: toPercentage(Math.abs(position - zeroPosition)),
    backgroundColor: colors.action,
  };
  const thumbStyle = {
    left: toPercentage(position),
    backgroundColor: colors.thumb,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label,
          position,
          valueText,
          onChange: changePosition,
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, style]}>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          <View style={[styles.fill, fillStyle]} />
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, thumbStyle]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    cursor: 'pointer',
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  fill: {position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.pill},
  thumbRange: {marginHorizontal: THUMB_SIZE / 2},
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    boxShadow: shadows.thumb,
  },
});

import React from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../design/tokens';
import {AppText} from './AppText';
import {Slider} from './Slider';
import type {SliderProps} from './Slider';

interface SliderRowProps extends Omit<SliderProps, 'style'> {
  description?: string;
}

/** A row with a label, the current value and a full-width slider. */
export function SliderRow({
  description,
  ...sliderProps
}: SliderRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="rowLabel">{sliderProps.label}</AppText>
        <AppText color="textSecondary" isTabular>
          {sliderProps.valueText}
        </AppText>
      </View>
      {description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
      <Slider {...sliderProps} style={styles.slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: space.lg, paddingTop: space.md},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  slider: {marginTop: -space.sm},
});

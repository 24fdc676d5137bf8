import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, space} from '../design/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedPillsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Reduces the padding beside each label, for narrow windows. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A radio group drawn as adjacent pills. */
export function SegmentedPills<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: SegmentedPillsProps<Value>): React.JSX.Element {
  const {colors, controlHeight} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, {backgroundColor: colors.control}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isOn={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, {minHeight: controlHeight}]}>
            <View
              style={[
                styles.pill,
                isCompact && styles.compactPill,
                {backgroundColor: isSelected ? colors.action : colors.control},
              ]}>
              <AppText
                variant="control"
                color={isSelected ? 'onAction' : 'text'}
                numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', borderRadius: radius.pill},
  segment: {flexGrow: 1, flexShrink: 1, padding: 3, borderRadius: radius.pill},
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  compactPill: {paddingHorizontal: space.xs},
});

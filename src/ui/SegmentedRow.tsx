import React from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../design/tokens';
import {Row} from './Row';
import {SegmentedPills} from './SegmentedPills';
import type {SegmentOption} from './SegmentedPills';

export interface DescribedOption<Value> extends SegmentOption<Value> {
  description: string;
}

interface SegmentedRowProps<Value> {
  label: string;
  options: readonly DescribedOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row with segmented pills and the description of the selected option. */
export function SegmentedRow<Value extends string>(
  props: SegmentedRowProps<Value>,
): React.JSX.Element {
  const selectedOption = props.options.find(({value}) => value === props.value);
  return (
    <View>
      <Row label={props.label} description={selectedOption?.description} />
      <SegmentedPills {...props} isCompact style={styles.pills} />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {marginHorizontal: space.lg, marginTop: -2, marginBottom: space.md},
});

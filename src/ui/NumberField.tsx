import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardTypeOptions} from 'react-native';
import {space} from '../design/tokens';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

/** The rules of an integer input, shared by its field and its form. */
export interface NumberFormat {
  range: {min: number; max: number};
  /** Returns null if `text` is not a value within `range`. */
  parseText(text: string): number | null;
  /** Returns another notation of `value`, shown beside the label. */
  describeValue?(value: number): string;
  errorMessage: string;
  keyboardType: KeyboardTypeOptions;
}

interface NumberFieldProps {
  label: string;
  format: NumberFormat;
  text: string;
  onChangeText: (text: string) => void;
}

/** An integer text field between a decrement and an increment button. */
export function NumberField({
  label,
  format,
  text,
  onChangeText,
}: NumberFieldProps): React.JSX.Element {
  const {min, max} = format.range;
  const value = format.parseText(text);

  function stepValue(step: number): void {
    onChangeText(String(value === null ? min : value + step));
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        detail={value === null ? undefined : format.describeValue?.(value)}
        error={value === null ? format.errorMessage : null}
        value={text}
        onChangeText={onChangeText}
        keyboardType={format.keyboardType}
        autoCorrect={false}
        selectTextOnFocus
        style={styles.input}
        leading={
          <IconButton
            label={`Decrease ${label.toLowerCase()}`}
            icon={Minus}
            isDisabled={value === min}
            onPress={() => stepValue(-1)}
          />
        }
        trailing={
          <IconButton
            label={`Increase ${label.toLowerCase()}`}
            icon={Plus}
            isDisabled={value === max}
            onPress={() => stepValue(1)}
          />
        }
      />
    </View>
  );
}

/** Places number fields side by side where they fit, and stacks them otherwise. */
export function NumberFieldGroup({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.md,
  },
  field: {flexGrow: 1, flexBasis: 156},
  input: {paddingHorizontal: 0, textAlign: 'center'},
});

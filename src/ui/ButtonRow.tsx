import React from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../design/tokens';
import {Button} from './Button';
import type {ButtonProps} from './Button';

/** Buttons below a row. They share its width, and wrap if they do not fit. */
export function ButtonRow({
  buttons,
}: {
  buttons: readonly ButtonProps[];
}): React.JSX.Element {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  button: {flexGrow: 1, paddingHorizontal: 6},
});

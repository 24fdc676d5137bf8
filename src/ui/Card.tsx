import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, shadows} from '../design/tokens';

/** A rounded surface on the page. */
export function Card({style, ...viewProps}: ViewProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {backgroundColor: colors.card, borderColor: colors.cardBorder},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.card,
  },
});

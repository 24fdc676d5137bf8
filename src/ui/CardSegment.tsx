import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../design/theme';
import {radius} from '../design/tokens';
import {Divider} from './Section';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  testID?: string;
  children: React.ReactNode;
}

/** One row's part of a card, for virtualised lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  testID,
  children,
}: CardSegmentProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      testID={testID}
      style={[
        styles.segment,
        {backgroundColor: colors.card, borderColor: colors.cardBorder},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../design/theme';
import {sizes, space} from '../design/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

export interface RowProps {
  label: string;
  /** A line of explanation below the label. */
  description?: string;
  leading?: React.ReactNode;
  /** Content at the end of the row. */
  children?: React.ReactNode;
}

function RowContent({
  label,
  description,
  leading,
  children,
}: RowProps): React.JSX.Element {
  return (
    <>
      {leading}
      <View style={styles.labels}>
        <AppText variant="rowLabel">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
}

/** A row that is not itself a control. */
export function Row(props: RowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

type TouchableRowProps = RowProps & Omit<TouchableProps, 'style'>;

/** A row whose whole area is one control. */
export function TouchableRow({
  description,
  leading,
  children,
  ...touchableProps
}: TouchableRowProps): React.JSX.Element {
  return (
    <Touchable hint={description} {...touchableProps} style={styles.row}>
      <RowContent
        label={touchableProps.label}
        description={description}
        leading={leading}>
        {children}
      </RowContent>
    </Touchable>
  );
}

interface LinkRowProps extends Omit<RowProps, 'children'> {
  value: string;
  onPress: () => void;
}

/** A row that shows a value and opens its editor. */
export function LinkRow({value, ...rowProps}: LinkRowProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Touchable
      label={`${rowProps.label}, ${value}`}
      hint={rowProps.description}
      onPress={rowProps.onPress}
      style={styles.row}>
      <RowContent {...rowProps}>
        <View style={styles.link}>
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
          <ChevronRight size={16} color={colors.textSecondary} />
        </View>
      </RowContent>
    </Touchable>
  );
}

interface RadioRowProps extends Omit<RowProps, 'children'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a list, marked while it is selected. */
export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <TouchableRow {...rowProps} role="radio" isOn={isSelected}>
      {isSelected && <Check size={sizes.icon} color={colors.text} />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  labels: {flex: 1, gap: 2, paddingVertical: 6},
  link: {flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '50%'},
  value: {flexShrink: 1, textAlign: 'right'},
});

import React, {Children, isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../design/theme';
import {space} from '../design/tokens';
import {AppText} from './AppText';
import {Card} from './Card';

/** The line between two rows. */
export function Divider(): React.JSX.Element {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

/** Separates its direct children with dividers. */
export function DividedRows({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {rows.map((row, index) => (
        <React.Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </React.Fragment>
      ))}
    </>
  );
}

/** A card of rows. */
export function RowGroup({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  return (
    <Card>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

export function SectionTitle({title}: {title: string}): React.JSX.Element {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      color="textSecondary"
      style={styles.text}>
      {title}
    </AppText>
  );
}

interface SectionProps {
  title: string;
  /** An explanation below the rows. */
  footnote?: string;
  children: React.ReactNode;
}

/** A titled group of rows. */
export function Section({
  title,
  footnote,
  children,
}: SectionProps): React.JSX.Element {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {height: StyleSheet.hairlineWidth, marginHorizontal: space.lg},
  section: {gap: space.sm},
  text: {marginHorizontal: space.xs},
});

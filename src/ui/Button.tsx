import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, space, tones} from '../design/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

const ICON_SIZE = 16;

const VARIANT_COLORS = {
  primary: {text: 'onAction', background: 'action'},
  secondary: {text: 'text', background: 'control'},
  danger: tones.danger,
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, where it is shorter than the accessible name. */
  text?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
}

/** A pill-shaped button with a label. */
export function Button({
  text,
  variant = 'secondary',
  icon: Icon,
  style,
  ...touchableProps
}: ButtonProps): React.JSX.Element {
  const {colors, controlHeight} = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  const backgroundColor = colors[variantColors.background];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        {backgroundColor, minHeight: controlHeight},
        style,
      ]}>
      {Icon && <Icon size={ICON_SIZE} color={colors[variantColors.text]} />}
      <AppText
        variant="control"
        color={variantColors.text}
        numberOfLines={1}
        style={styles.text}>
        {text ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  text: {flexShrink: 1},
});

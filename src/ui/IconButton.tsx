import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, sizes} from '../design/tokens';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

const VARIANT_COLORS = {
  primary: {icon: 'onAction', background: 'action'},
  filled: {icon: 'text', background: 'control'},
  plain: {icon: 'textSecondary', background: null},
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
}

/** A round button that shows only an icon. */
export function IconButton({
  icon: Icon,
  variant = 'filled',
  style,
  ...touchableProps
}: IconButtonProps): React.JSX.Element {
  const {colors, controlHeight} = useTheme();
  const {icon, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        {width: controlHeight, height: controlHeight},
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon size={sizes.icon} color={colors[icon]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

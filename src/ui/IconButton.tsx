import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, sizes} from '../design/tokens';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: 'filled' | 'plain';
}

/** A round button that shows only an icon. */
export function IconButton({
  icon: Icon,
  variant = 'filled',
  style,
  ...touchableProps
}: IconButtonProps): React.JSX.Element {
  const {colors, controlHeight} = useTheme();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        {width: controlHeight, height: controlHeight},
        isFilled && {backgroundColor: colors.control},
        style,
      ]}>
      <Icon
        size={sizes.icon}
        color={isFilled ? colors.text : colors.textSecondary}
      />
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

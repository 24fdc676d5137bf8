import React from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {useTheme} from '../design/theme';
import {maxFontScales} from '../design/tokens';
import type {ColorName, TextVariant} from '../design/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

/** Text in the app's typeface, with a limited font scale. */
export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const {colors, typography, isExtension} = useTheme();
  return (
    <Text
      allowFontScaling={!isExtension}
      maxFontSizeMultiplier={
        variant === 'control' ? maxFontScales.control : maxFontScales.text
      }
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});

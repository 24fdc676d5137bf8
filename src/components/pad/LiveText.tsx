import React from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {StyleProp, TextInputProps, TextStyle} from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import {useTheme} from '../../design/theme';
import {
  darkSurface,
  maxFontScales,
  type TextVariant,
} from '../../design/tokens';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  variant: TextVariant;
  /** Must determine the width: a change of `text` does not cause a layout pass. */
  style?: StyleProp<TextStyle>;
  testID: string;
}

/**
 * One line of text that changes without a React render. It is a read-only
 * TextInput, the only view whose content is a prop that the UI thread can set.
 * Screen readers skip it.
 */
export function LiveText({
  text,
  variant,
  style,
  testID,
}: LiveTextProps): React.JSX.Element {
  const {typography, isExtension} = useTheme();
  const {fontFamily, fontSize, letterSpacing} = typography[variant];
  const animatedProps = useAnimatedProps<TextInputProps & {text: string}>(
    () => ({
      text: text.value,
      // The first render shows `defaultValue`; later updates apply `text`.
      defaultValue: text.value,
    }),
  );
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      testID={testID}
      allowFontScaling={!isExtension}
      maxFontSizeMultiplier={maxFontScales.control}
      animatedProps={animatedProps}
      style={[styles.text, {fontFamily, fontSize, letterSpacing}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    padding: 0,
    color: darkSurface.text,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});

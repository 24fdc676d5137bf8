import React, {useRef, useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import type {FocusEvent, TextInputProps} from 'react-native';
import {useTheme} from '../design/theme';
import {maxFontScales, radius, space} from '../design/tokens';
import {AppText} from './AppText';
import {ErrorText} from './ErrorText';
import {ScrollIntoView} from './ScrollIntoView';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Text that follows the label. */
  detail?: string;
  error?: string | null;
  /** Controls before and after the input, on its line. */
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
}

/** A text input with its label above it and its error below it. */
export function TextField({
  label,
  detail,
  error = null,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const {colors, typography, controlHeight, isDark, isExtension} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const validBorderColor = isFocused ? colors.action : colors.fill;
  const themedStyle = {
    minHeight: controlHeight,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    backgroundColor: colors.fill,
    borderColor: error === null ? validBorderColor : colors.danger,
  };

  function handleFocus(event: FocusEvent): void {
    const {autoFocus, selectTextOnFocus, value = ''} = inputProps;
    // iOS ignores `selectTextOnFocus` when `autoFocus` sets the focus.
    if (Platform.OS === 'ios' && autoFocus && selectTextOnFocus) {
      inputRef.current?.setSelection(0, value.length);
    }
    setIsFocused(true);
    onFocus?.(event);
  }

  return (
    <ScrollIntoView isEnabled={isFocused} style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="control">{label}</AppText>
        {detail !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.control}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.inputLine}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={error !== null}
          allowFontScaling={!isExtension}
          maxFontSizeMultiplier={maxFontScales.text}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          disableFullscreenUI
          returnKeyType="done"
          {...inputProps}
          onFocus={handleFocus}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, themedStyle, style]}
        />
        {trailing}
      </View>
      {error !== null && <ErrorText message={error} />}
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labels: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  inputLine: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

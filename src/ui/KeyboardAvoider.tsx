import React from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';
import {useTheme} from '../design/theme';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/**
 * Fills its parent, less the part under the keyboard. It is disabled in an
 * extension, where the empty keyboard frame would collapse it to zero height;
 * the extension's view controller shrinks the root view instead.
 */
export function KeyboardAvoider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const {isExtension} = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Android's frame for a hidden keyboard would leave the system bars' height as padding.
  const isKeyboardFrameValid =
    Platform.OS === 'android' ? isKeyboardVisible : !isExtension;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isKeyboardFrameValid}
      style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, pointerEvents: 'box-none'},
});

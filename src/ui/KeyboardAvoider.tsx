import React from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useTheme} from '../design/theme';

/**
 * Fills its parent, less the part under the keyboard. It is disabled in an
 * extension, where the empty keyboard frame would collapse it to zero height;
 * the extension's view controller shrinks the root view instead.
 */
export function KeyboardAvoider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const {isExtension} = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isExtension}
      style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, pointerEvents: 'box-none'},
});

import React from 'react';
import {StyleSheet} from 'react-native';
import {darkSurface, maxFontScales} from '../../design/tokens';
import {AppText} from '../../ui/AppText';

/** A small upper-case label printed on the pad. */
export function PadCaption({text}: {text: string}): React.JSX.Element {
  return (
    <AppText
      variant="sectionLabel"
      maxFontSizeMultiplier={maxFontScales.control}
      style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {color: darkSurface.textSecondary, fontSize: 10, lineHeight: 14},
});

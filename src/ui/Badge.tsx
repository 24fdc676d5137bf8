import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../design/theme';
import {maxFontScales, radius, space, tones} from '../design/tokens';
import type {Tone} from '../design/tokens';
import {AppText} from './AppText';

interface BadgeProps {
  text: string;
  tone?: Tone;
}

/** A small pill that states a status. */
export function Badge({text, tone = 'neutral'}: BadgeProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[tones[tone].background]}]}>
      <AppText
        variant="tag"
        color={tones[tone].text}
        maxFontSizeMultiplier={maxFontScales.control}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});

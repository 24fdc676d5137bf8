import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../design/theme';
import {radius, sizes, space, tones} from '../design/tokens';
import type {Tone} from '../design/tokens';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

interface NoticeCardProps {
  title: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons. They follow the text on its line where there is room. */
  actions?: React.ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted card that says what is wrong and what to do about it. */
export function NoticeCard({
  title,
  message,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  actions,
  style,
}: NoticeCardProps): React.JSX.Element {
  const {colors} = useTheme();
  const backgroundColor = colors[tones[tone].background];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" style={[styles.card, {backgroundColor}, style]}>
      <View style={styles.summary}>
        <Icon size={sizes.icon} color={colors[tones[tone].text]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  summary: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    gap: space.md,
  },
  text: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: space.sm,
  },
});

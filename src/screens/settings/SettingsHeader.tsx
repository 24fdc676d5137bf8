import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListMusic from 'lucide-react-native/icons/list-music';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../design/theme';
import {space} from '../../design/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {useIsShortWindow} from '../../ui/RootSize';

interface SettingsHeaderProps {
  onBack: () => void;
  /** Null while the recordings have a column of their own. */
  onShowRecordings: (() => void) | null;
}

export function SettingsHeader({
  onBack,
  onShowRecordings,
}: SettingsHeaderProps): React.JSX.Element {
  const {controlHeight, pagePadding} = useTheme();
  const isShortWindow = useIsShortWindow();
  const padding = {
    paddingHorizontal: pagePadding / 2,
    paddingTop: isShortWindow ? space.sm : space.lg,
    paddingBottom: isShortWindow ? space.xs : space.sm,
  };
  return (
    <View style={[styles.header, padding]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <AppText role="heading" variant="heading" style={styles.title}>
        Settings
      </AppText>
      <View style={{width: controlHeight}}>
        {onShowRecordings && (
          <IconButton
            label="Go to recordings"
            icon={ListMusic}
            onPress={onShowRecordings}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, textAlign: 'center'},
});

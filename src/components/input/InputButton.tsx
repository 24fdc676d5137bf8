import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../design/theme';
import {maxFontScales} from '../../design/tokens';
import {useInput} from '../../hooks/useStores';
import type {InputState} from '../../stores/inputStore';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Touchable} from '../../ui/Touchable';

function selectSourceName({
  source,
  devices,
  activeDeviceId,
}: InputState): string | undefined {
  if (source === 'demoLoop') {
    return 'Demo loop';
  }
  return devices.find(({id}) => id === activeDeviceId)?.name;
}

interface InputButtonProps {
  onPress: () => void;
}

/** Names the input source in a pill. */
export function InputPill({onPress}: InputButtonProps): React.JSX.Element {
  const name = useInput(selectSourceName);
  return (
    <Button
      label={`Input: ${name ?? 'None'}`}
      text={name ?? 'No input'}
      icon={AudioLines}
      onPress={onPress}
      style={styles.pill}
    />
  );
}

/** Names the input source in a line below `children`, which enlarge its touch target. */
export function InputCaption({
  onPress,
  children,
}: React.PropsWithChildren<InputButtonProps>): React.JSX.Element {
  const {colors} = useTheme();
  const label = `Input: ${useInput(selectSourceName) ?? 'None'}`;
  return (
    <Touchable label={label} onPress={onPress}>
      {children}
      <View style={styles.caption}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.captionText}>
          {label}
        </AppText>
        <ChevronRight size={12} color={colors.textSecondary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {maxWidth: 168},
  caption: {flexDirection: 'row', alignItems: 'center', marginTop: -2},
  captionText: {flexShrink: 1},
});

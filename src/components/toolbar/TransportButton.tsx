import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {darkSurface, radius, space} from '../../design/tokens';
import {AppText} from '../../ui/AppText';
import {Touchable, type TouchableProps} from '../../ui/Touchable';

const ICON_SIZE = 16;

export type TransportState = 'stopped' | 'waiting' | 'running';

interface TransportButtonProps
  extends Pick<TouchableProps, 'label' | 'hint' | 'onPress'> {
  icon: LucideIcon;
  /** Defaults to the label's colour. */
  iconColor?: string;
  /** Omitted for a button that is not a toggle; its icon is then an outline. */
  state?: TransportState;
  hasText: boolean;
}

/** One segment of the transport capsule: outlined while it waits, and filled while it runs. */
export function TransportButton({
  icon: Icon,
  iconColor,
  state,
  hasText,
  ...touchableProps
}: TransportButtonProps): React.JSX.Element {
  const color = state === 'running' ? darkSurface.background : darkSurface.text;
  return (
    <Touchable
      {...touchableProps}
      isImmediate
      isOn={state && state !== 'stopped'}
      style={styles.button}>
      <View
        style={[
          styles.face,
          hasText && styles.faceWithText,
          state === 'waiting' && styles.waitingFace,
          state === 'running' && styles.runningFace,
        ]}>
        <Icon
          size={state ? ICON_SIZE : ICON_SIZE + 2}
          color={iconColor ?? color}
          fill={state ? iconColor ?? color : 'none'}
        />
        {hasText && (
          <AppText variant="control" numberOfLines={1} style={{color}}>
            {touchableProps.label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, padding: space.xs, borderRadius: radius.pill},
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  faceWithText: {paddingHorizontal: space.sm},
  waitingFace: {borderColor: darkSurface.text, borderStyle: 'dashed'},
  runningFace: {backgroundColor: darkSurface.text},
});

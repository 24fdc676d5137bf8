import React from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useTheme} from '../design/theme';
import {accents, radius, shadows} from '../design/tokens';
import {TouchableRow} from './Row';
import type {RowProps} from './Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;
const TRANSITION = {
  transitionProperty: 'all',
  transitionDuration: 150,
} as const;

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row with a switch. The whole row toggles it. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): React.JSX.Element {
  const {colors} = useTheme();
  const trackStyle = {backgroundColor: isOn ? accents.success : colors.track};
  const thumbStyle = {
    backgroundColor: colors.thumb,
    transform: [{translateX: isOn ? THUMB_TRAVEL : 0}],
  };
  return (
    <TouchableRow
      {...rowProps}
      role="switch"
      isOn={isOn}
      onPress={() => onChange(!isOn)}>
      <Animated.View style={[styles.track, TRANSITION, trackStyle]}>
        <Animated.View style={[styles.thumb, TRANSITION, thumbStyle]} />
      </Animated.View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    boxShadow: shadows.thumb,
  },
});

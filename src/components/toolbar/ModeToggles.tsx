import React from 'react';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../hooks/useStores';
import {SegmentedPills} from '../../ui/SegmentedPills';

const FX_MODE_OPTIONS = [
  {value: 'roll', label: 'Roll'},
  {value: 'gate', label: 'Trance Gate'},
] as const;

const BEAT_MODE_OPTIONS = [
  {value: 'beat', label: 'Beat'},
  {value: 'freeHz', label: 'Free Hz'},
] as const;

/** Widths before growth. Without one, Yoga measures a group as wide as its whole row. */
const GROUP_WIDTHS = {
  compact: {fxMode: 136, beatMode: 108},
  regular: {fxMode: 180, beatMode: 152},
};

/** Roll or Trance Gate, and Beat or Free Hz. Both groups grow to fill their row. */
export function ModeToggles({
  isCompact,
}: {
  isCompact: boolean;
}): React.JSX.Element {
  const fxMode = useSettings(state => state.effect.fxMode);
  const beatMode = useSettings(state => state.effect.beatMode);
  const updateEffect = useSettings(state => state.updateEffect);
  const widths = isCompact ? GROUP_WIDTHS.compact : GROUP_WIDTHS.regular;
  return (
    <>
      <SegmentedPills
        label="Effect"
        options={FX_MODE_OPTIONS}
        value={fxMode}
        onChange={value => updateEffect({fxMode: value})}
        isCompact={isCompact}
        style={[styles.group, {width: widths.fxMode}]}
      />
      <SegmentedPills
        label="Timing"
        options={BEAT_MODE_OPTIONS}
        value={beatMode}
        onChange={value => updateEffect({beatMode: value})}
        isCompact={isCompact}
        style={[styles.group, {width: widths.beatMode}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: {flexGrow: 2, flexShrink: 1},
});

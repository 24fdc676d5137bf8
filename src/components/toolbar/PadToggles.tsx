import React from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../design/tokens';
import {useSettings} from '../../hooks/useStores';
import {PillToggle} from '../../ui/PillToggle';

/** Quantize and Latch. Both pills grow to fill their row. */
export function PadToggles({
  isCompact,
}: {
  isCompact: boolean;
}): React.JSX.Element {
  const quantize = useSettings(state => state.effect.quantize);
  const latch = useSettings(state => state.effect.latch);
  const updateEffect = useSettings(state => state.updateEffect);
  const style = isCompact ? styles.compactPill : styles.pill;
  return (
    <>
      <PillToggle
        label="Quantize"
        isOn={quantize}
        onChange={isOn => updateEffect({quantize: isOn})}
        style={style}
      />
      <PillToggle
        label="Latch"
        isOn={latch}
        onChange={isOn => updateEffect({latch: isOn})}
        style={style}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {flexGrow: 1, flexBasis: 96, paddingHorizontal: space.sm},
  compactPill: {flexGrow: 1, paddingHorizontal: space.sm},
});

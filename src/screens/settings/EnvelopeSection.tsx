import React from 'react';
import {useSettings} from '../../hooks/useStores';
import {SETTING_RANGES} from '../../types/settings';
import {Section} from '../../ui/Section';
import {SliderRow} from '../../ui/SliderRow';
import {SwitchRow} from '../../ui/SwitchRow';
import {EnvelopeGraph} from './EnvelopeGraph';
import {formatCurve, formatPercentage} from './formatters';

export function EnvelopeSection(): React.JSX.Element {
  const effect = useSettings(state => state.effect);
  const updateEffect = useSettings(state => state.updateEffect);
  return (
    <Section title="Envelope">
      <>
        <EnvelopeGraph effect={effect} />
        <SliderRow
          label="Rise / fall"
          range={SETTING_RANGES.riseFall}
          value={effect.riseFall}
          valueText={formatPercentage(effect.riseFall)}
          onChange={riseFall => updateEffect({riseFall})}
        />
      </>
      <SliderRow
        label="Curve"
        range={SETTING_RANGES.curve}
        value={effect.curve}
        valueText={formatCurve(effect.curve)}
        onChange={curve => updateEffect({curve})}
      />
      <SliderRow
        label="Intensity"
        range={SETTING_RANGES.intensity}
        value={effect.intensity}
        valueText={formatPercentage(effect.intensity)}
        onChange={intensity => updateEffect({intensity})}
      />
      <SwitchRow
        label="Envelope retrigger"
        description="Restarts when the beat length changes."
        isOn={effect.retrigger}
        onChange={retrigger => updateEffect({retrigger})}
      />
    </Section>
  );
}

import React from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useSettings} from '../../hooks/useStores';
import {SETTING_RANGES} from '../../types/settings';
import type {CaptureMode, ReverseMode} from '../../types/settings';
import {Section} from '../../ui/Section';
import {SegmentedRow} from '../../ui/SegmentedRow';
import type {DescribedOption} from '../../ui/SegmentedRow';
import {SliderRow} from '../../ui/SliderRow';
import {SwitchRow} from '../../ui/SwitchRow';
import {formatPercentage} from './formatters';

const CAPTURE_OPTIONS: DescribedOption<CaptureMode>[] = [
  {
    value: 'last',
    label: 'Last',
    description: 'Repeats what you have just heard.',
  },
  {
    value: 'next',
    label: 'Next',
    description: 'Plays one cycle live, then repeats it.',
  },
];

const REVERSE_OPTIONS: DescribedOption<ReverseMode>[] = [
  {
    value: 'top',
    label: 'Top',
    description: 'Rolls run backwards at the top of the pad.',
  },
  {
    value: 'never',
    label: 'Never',
    description: 'Rolls run forwards all over the pad.',
  },
  {
    value: 'always',
    label: 'Always',
    description: 'Rolls run backwards all over the pad.',
  },
];

const QUANTIZE_FOOTNOTE =
  'Catch late touches and Release on the beat work only while Quantize is on.';

export function FeelSection(): React.JSX.Element {
  const feel = useSettings(
    useShallow(({effect}) => ({
      quantize: effect.quantize,
      catchLate: effect.catchLate,
      releaseOnGrid: effect.releaseOnGrid,
      capture: effect.capture,
      reverse: effect.reverse,
      mix: effect.mix,
    })),
  );
  const updateEffect = useSettings(state => state.updateEffect);
  return (
    <Section
      title="Feel"
      footnote={feel.quantize ? undefined : QUANTIZE_FOOTNOTE}>
      <SwitchRow
        label="Catch late touches"
        description="A slightly late touch still lands in time."
        isOn={feel.catchLate}
        onChange={catchLate => updateEffect({catchLate})}
      />
      <SwitchRow
        label="Release on the beat"
        description="Finishes the cycle after you let go."
        isOn={feel.releaseOnGrid}
        onChange={releaseOnGrid => updateEffect({releaseOnGrid})}
      />
      <SegmentedRow
        label="Roll captures"
        options={CAPTURE_OPTIONS}
        value={feel.capture}
        onChange={capture => updateEffect({capture})}
      />
      <SegmentedRow
        label="Reverse"
        options={REVERSE_OPTIONS}
        value={feel.reverse}
        onChange={reverse => updateEffect({reverse})}
      />
      <SliderRow
        label="Mix"
        description="Blends the effect with the dry sound."
        range={SETTING_RANGES.mix}
        value={feel.mix}
        valueText={formatPercentage(feel.mix)}
        onChange={mix => updateEffect({mix})}
      />
    </Section>
  );
}

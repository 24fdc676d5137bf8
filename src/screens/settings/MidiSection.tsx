import React from 'react';
import {useServices, useSettings} from '../../hooks/useStores';
import {LinkRow, Row} from '../../ui/Row';
import {Section} from '../../ui/Section';
import {MidiDeviceRows} from './MidiDeviceRows';
import {formatTriggerChannel} from './midiFormats';
import type {OpenOverlay} from './useSettingsOverlay';

export function MidiSection({
  openOverlay,
}: {
  openOverlay: OpenOverlay;
}): React.JSX.Element {
  const {standalone} = useServices();
  const midi = useSettings(state => state.midi);
  const mappingCount = Object.keys(midi.ccMappings).length;
  return (
    <Section title="MIDI">
      {standalone ? (
        <MidiDeviceRows midiInput={standalone.midiInput} />
      ) : (
        <Row
          label="MIDI comes from the host"
          description="Route a controller or a track to Gatefold there."
        />
      )}
      <LinkRow
        label="Trigger channel"
        value={formatTriggerChannel(midi.triggerChannel)}
        onPress={() => openOverlay({kind: 'triggerChannel'})}
      />
      <LinkRow
        label="Highlight notes"
        value={`${midi.highlightLowNote} to ${midi.highlightHighNote}`}
        onPress={() => openOverlay({kind: 'highlightNotes'})}
      />
      <LinkRow
        label="CC Learn"
        value={mappingCount === 0 ? 'None' : `${mappingCount} mapped`}
        onPress={() => openOverlay({kind: 'ccLearn'})}
      />
    </Section>
  );
}

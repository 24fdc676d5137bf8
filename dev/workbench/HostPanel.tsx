import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {HostShell} from '../shells/hostShell';
import {Panel, SelectRow, SliderRow, SwitchRow} from './controls';

/** Values are quarter notes per bar. */
const TIME_SIGNATURE_OPTIONS = [
  {label: '4/4', value: 4},
  {label: '3/4', value: 3},
  {label: '5/4', value: 5},
  {label: '7/8', value: 3.5},
];

const LOOP_OPTIONS = [
  {label: 'Off', value: null},
  {label: '1 bar', value: 1},
  {label: '2 bars', value: 2},
  {label: '4 bars', value: 4},
];

function TransportPanel({host}: {host: HostShell}): ReactNode {
  const transport = useStore(host.state, state => state.transport);
  const {updateTransport} = host;
  return (
    <Panel title="Host transport">
      <div className="row buttons">
        <button
          onClick={() => updateTransport({isPlaying: !transport.isPlaying})}>
          {transport.isPlaying ? 'Stop' : 'Start'}
        </button>
        <button onClick={() => updateTransport({anchorBeat: 0})}>Rewind</button>
      </div>
      <SliderRow
        label="Tempo"
        min={20}
        max={300}
        value={transport.bpm}
        onChange={bpm => updateTransport({bpm})}
      />
      <SelectRow
        label="Time signature"
        options={TIME_SIGNATURE_OPTIONS}
        value={transport.beatsPerBar}
        onChange={beatsPerBar => updateTransport({beatsPerBar})}
      />
      <SelectRow
        label="Loop"
        options={LOOP_OPTIONS}
        value={transport.loopBarCount}
        onChange={loopBarCount => updateTransport({loopBarCount})}
      />
    </Panel>
  );
}

function ProjectPanel({host}: {host: HostShell}): ReactNode {
  const {windows, hasSavedProject} = useStore(host.state);
  return (
    <Panel title="Host project">
      {windows.map(({id, title, isOpen, isBypassed}, index) => (
        <div key={id} className="row" role="group" aria-label={title}>
          <span className="truncated">{title}</span>
          <button
            aria-pressed={isOpen}
            onClick={() => host.setWindowOpen(index, !isOpen)}>
            Window
          </button>
          <button
            aria-pressed={isBypassed}
            onClick={() => host.setBypassed(index, !isBypassed)}>
            Bypass
          </button>
        </div>
      ))}
      <SwitchRow
        label="Two instances"
        value={windows.length > 1}
        onChange={isOn =>
          isOn ? host.addInstance() : host.removeLastInstance()
        }
      />
      <div className="row buttons">
        <button onClick={host.saveProject}>Save project</button>
        <button disabled={!hasSavedProject} onClick={host.reopenProject}>
          Reopen project
        </button>
      </div>
    </Panel>
  );
}

/** The controls of the stand-in plugin host. */
export function HostPanel({host}: {host: HostShell}): ReactNode {
  return (
    <>
      <TransportPanel host={host} />
      <ProjectPanel host={host} />
    </>
  );
}

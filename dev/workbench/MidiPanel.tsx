import {useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {Environment} from '../environment';
import {connectWebMidi} from '../standIns/webMidi';
import {ErrorRow, Panel, SwitchRow} from './controls';
import {MidiController} from './MidiController';

const CONTROLLER = {id: 'on-screen-controller', name: 'On-screen controller'};

/** Plugs the on-screen controller and real controllers into the app or the host. */
export function MidiPanel({
  environment,
}: {
  environment: Environment;
}): ReactNode {
  const {midi} = environment.shell;
  const {devices} = useStore(midi.state);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isWebMidiOpen, setIsWebMidiOpen] = useState(false);
  const otherDevices = devices.filter(({id}) => id !== CONTROLLER.id);
  const isControllerConnected = otherDevices.length < devices.length;

  async function openWebMidi(): Promise<void> {
    try {
      await connectWebMidi(environment.context, midi);
      setIsWebMidiOpen(true);
      setErrorMessage(null);
    } catch {
      setErrorMessage('This browser does not allow Web MIDI.');
    }
  }

  return (
    <Panel title="MIDI">
      <div className="row">
        Real controllers
        <button disabled={isWebMidiOpen} onClick={openWebMidi}>
          {isWebMidiOpen ? `${otherDevices.length} connected` : 'Connect'}
        </button>
      </div>
      <ErrorRow message={errorMessage} />
      <SwitchRow
        label={CONTROLLER.name}
        value={isControllerConnected}
        onChange={isOn =>
          isOn
            ? midi.connectDevice(CONTROLLER)
            : midi.disconnectDevice(CONTROLLER.id)
        }
      />
      {isControllerConnected && (
        <MidiController environment={environment} deviceId={CONTROLLER.id} />
      )}
    </Panel>
  );
}

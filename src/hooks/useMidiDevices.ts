import {useEffect, useState} from 'react';
import type {MidiDevice, MidiInput} from '../services/midiInput';
import {getErrorMessage} from '../stores/errorMessage';

interface MidiDeviceList {
  devices: readonly MidiDevice[];
  /** User-facing reason why the devices could not be listed. */
  errorMessage: string | null;
}

/** Returns the connected MIDI devices, or null until they are known. */
export function useMidiDevices(midiInput: MidiInput): MidiDeviceList | null {
  const [deviceList, setDeviceList] = useState<MidiDeviceList | null>(null);

  useEffect(() => {
    midiInput
      .listDevices()
      .then(
        devices => ({devices, errorMessage: null}),
        error => ({devices: [], errorMessage: getErrorMessage(error)}),
      )
      // A change event that arrived in the meantime is more recent.
      .then(initialList => setDeviceList(current => current ?? initialList));
    return midiInput.onDevicesChange(devices =>
      setDeviceList({devices, errorMessage: null}),
    );
  }, [midiInput]);

  return deviceList;
}

import Bluetooth from 'lucide-react-native/icons/bluetooth';
import React, {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../design/theme';
import {accents, radius, sizes} from '../../design/tokens';
import {useMidiDevices} from '../../hooks/useMidiDevices';
import {useSettings} from '../../hooks/useStores';
import type {MidiDevice, MidiInput} from '../../services/midiInput';
import {Row, TouchableRow} from '../../ui/Row';
import {DividedRows} from '../../ui/Section';
import {SwitchRow} from '../../ui/SwitchRow';
import {setInputEnabled} from './midiSettingsChanges';

const ACTIVITY_DURATION_MS = 350;

interface DeviceProps {
  midiInput: MidiInput;
  device: MidiDevice;
}

/** Lights up when `device` sends a note. */
function ActivityDot({midiInput, device}: DeviceProps): React.JSX.Element {
  const {colors} = useTheme();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const unsubscribe = midiInput.onNote(({deviceId}) => {
      if (deviceId === device.id) {
        setIsActive(true);
        clearTimeout(timeout);
        timeout = setTimeout(() => setIsActive(false), ACTIVITY_DURATION_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [device.id, midiInput]);

  const backgroundColor = isActive ? accents.success : colors.track;
  return (
    <View testID="midi-activity" style={[styles.dot, {backgroundColor}]} />
  );
}

function DeviceRow({midiInput, device}: DeviceProps): React.JSX.Element {
  const midi = useSettings(state => state.midi);
  const updateMidi = useSettings(state => state.updateMidi);
  return (
    <SwitchRow
      label={device.name}
      leading={<ActivityDot midiInput={midiInput} device={device} />}
      isOn={!midi.disabledInputs.includes(device.id)}
      onChange={isOn => updateMidi(setInputEnabled(midi, device.id, isOn))}
    />
  );
}

/** The standalone app's connected MIDI devices, and Bluetooth pairing where the system offers it. */
export function MidiDeviceRows({
  midiInput,
}: {
  midiInput: MidiInput;
}): React.JSX.Element {
  const {colors} = useTheme();
  const deviceList = useMidiDevices(midiInput);
  return (
    <DividedRows>
      {deviceList === null && <Row label="Looking for MIDI devices…" />}
      {deviceList?.devices.length === 0 && (
        <Row
          label="No MIDI devices"
          description={
            deviceList.errorMessage ??
            'Connect a controller and it appears here.'
          }
        />
      )}
      {deviceList?.devices.map(device => (
        <DeviceRow key={device.id} midiInput={midiInput} device={device} />
      ))}
      {midiInput.openBluetoothPairing && (
        <TouchableRow
          label="Pair a Bluetooth device"
          onPress={midiInput.openBluetoothPairing}>
          <Bluetooth size={sizes.icon} color={colors.textSecondary} />
        </TouchableRow>
      )}
    </DividedRows>
  );
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: radius.pill},
});

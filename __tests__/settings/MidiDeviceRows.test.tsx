import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import React from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MidiDeviceRows} from '../../src/screens/settings/MidiDeviceRows';

async function renderWithoutDevices(fields) {
  const midiInput = {
    listDevices: async () => [],
    onDevicesChange: () => () => {},
    openBluetoothPairing: null,
    ...fields,
  };
  await renderAsync(<MidiDeviceRows midiInput={midiInput} />, {
    wrapper: GestureHandlerRootView,
  });
}

test('opens Bluetooth pairing where the system offers it', async () => {
  const openBluetoothPairing = jest.fn();
  await renderWithoutDevices({openBluetoothPairing});
  fireEvent.press(screen.getByText('Pair a Bluetooth device'));
  expect(openBluetoothPairing).toHaveBeenCalledTimes(1);
});

test('omits Bluetooth pairing elsewhere', async () => {
  await renderWithoutDevices({});
  expect(screen.queryByText('Pair a Bluetooth device')).toBeNull();
});

test('shows the reason when the devices cannot be listed', async () => {
  await renderWithoutDevices({
    listDevices: () => Promise.reject(new Error('MIDI is unavailable.')),
  });
  expect(screen.getByText('MIDI is unavailable.')).toBeVisible();
});

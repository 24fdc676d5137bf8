import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {runOnUIAsync} from 'react-native-worklets';
import App from '../../../App';
import {createDevice, createInstance} from '../../stores/support/harness';
import {createStandaloneServices} from '../../stores/support/scriptedAudioInput';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeAll(async () => {
  // Reanimated schedules its set-up on import, so with a real timer.
  await runOnUIAsync(() => {});
  jest.useFakeTimers();
});

/** Longer than a status poll followed by a sheet's animation. */
const SETTLE_TIME_MS = 400;

const midiInput = {
  listDevices: async () => [],
  onDevicesChange: () => () => {},
  openBluetoothPairing: null,
};

function setLayout(testID, width, height) {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: {layout: {width, height}},
  });
}

export function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

export async function pressButton(name) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityTap');
  await advanceTimers();
}

/** Renders `<App>` with the phone's components, on a real engine and library. */
export async function renderApp({isPlugin, width = 800, height = 400}) {
  const device = createDevice();
  const instance = createInstance();
  const {library, sync, settingsStorage} = device;
  const services = {
    engine: instance.engine,
    library,
    sync,
    settingsStorage,
    isTablet: false,
    standalone: isPlugin ? null : {...createStandaloneServices(), midiInput},
  };
  render(<App services={services} />);
  setLayout('root-view', width, height);
  await advanceTimers();
  setLayout('xy-pad', width, height);
  return {...instance, device};
}

import {waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {NativeAudioInput} from '../../src/native/nativeAudioInput';

function createDevice(initialState = {}) {
  const listeners = new Set();
  const device = {
    state: {
      permission: 'granted',
      devices: [],
      activeDeviceId: '',
      isFeedbackBlocked: false,
      streamState: 'stopped',
      ...initialState,
    },
    listeners,
    readState: async () => ({...device.state}),
    requestPermission: jest.fn(async () => {
      device.state.permission = 'granted';
    }),
    startAudio: async (isInputEnabled, deviceId) => {
      const isCapturing =
        isInputEnabled && device.state.permission === 'granted';
      device.state.activeDeviceId = isCapturing ? deviceId || 'built-in' : '';
      device.state.streamState = 'running';
    },
    onStateChange: listener => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  return device;
}

test('undetermined permission is requested before capture starts', async () => {
  const audioInput = new NativeAudioInput(
    createDevice({permission: 'undetermined'}),
  );
  await audioInput.startWithInput('usb');
  expect(await audioInput.readState()).toMatchObject({
    permission: 'granted',
    activeDeviceId: 'usb',
  });
});

test('denied permission starts the output without another request', async () => {
  const device = createDevice({permission: 'denied'});
  const audioInput = new NativeAudioInput(device);
  await audioInput.startWithInput(null);
  expect(device.requestPermission).not.toHaveBeenCalled();
  expect(await audioInput.readState()).toMatchObject({
    activeDeviceId: null,
    errorMessage: null,
  });
});

test('a later request supersedes one that waits for permission', async () => {
  const audioInput = new NativeAudioInput(
    createDevice({permission: 'undetermined'}),
  );
  await Promise.all([
    audioInput.startWithInput(null),
    audioInput.startWithoutInput(),
  ]);
  expect((await audioInput.readState()).activeDeviceId).toBeNull();
});

test('a stream that has not been started is not an error', async () => {
  const state = await new NativeAudioInput(createDevice()).readState();
  expect(state.errorMessage).toBeNull();
});

test('an interruption is published with its message', async () => {
  const device = createDevice();
  const audioInput = new NativeAudioInput(device);
  const listener = jest.fn();
  audioInput.onStateChange(listener);
  await audioInput.startWithInput(null);

  device.state.streamState = 'interrupted';
  await Promise.all([...device.listeners].map(notify => notify()));

  expect(listener.mock.lastCall[0].errorMessage).toMatch(/interrupted/);
});

test('a return to the foreground publishes a permission granted in the system settings', async () => {
  const device = createDevice({permission: 'denied'});
  const listener = jest.fn();
  new NativeAudioInput(device).onStateChange(listener);

  device.state.permission = 'granted';
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  changeAppState('active');

  await waitFor(() =>
    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({permission: 'granted'}),
    ),
  );
});

test('unsubscribing removes the native listener', () => {
  const device = createDevice();
  const unsubscribe = new NativeAudioInput(device).onStateChange(jest.fn());
  unsubscribe();
  expect(device.listeners.size).toBe(0);
});

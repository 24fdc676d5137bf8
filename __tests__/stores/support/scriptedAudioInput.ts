import {createStore} from 'zustand/vanilla';

const DEVICES = [
  {id: 'built-in', name: 'Built-in microphone'},
  {id: 'usb', name: 'USB interface'},
];

/** Returns standalone services whose audio input state the test sets through `deviceState`. */
export function createStandaloneServices(permission = 'granted') {
  const deviceState = createStore(() => ({
    permission,
    devices: DEVICES,
    activeDeviceId: null,
    isFeedbackBlocked: false,
    errorMessage: null,
  }));
  const audioInput = {
    readState: async () => deviceState.getState(),
    onStateChange: deviceState.subscribe,
    async startWithInput(deviceId) {
      const isGranted = deviceState.getState().permission === 'granted';
      deviceState.setState({
        activeDeviceId: isGranted ? deviceId ?? 'built-in' : null,
        errorMessage: null,
      });
    },
    async startWithoutInput() {
      deviceState.setState({activeDeviceId: null, errorMessage: null});
    },
  };
  return {audioInput, initialSource: 'device', deviceState};
}

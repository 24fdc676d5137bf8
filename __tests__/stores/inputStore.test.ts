import {waitUntil} from '../support/waitUntil';
import {createDevice, createInstance, openWindow} from './support/harness';
import {createStandaloneServices} from './support/scriptedAudioInput';

async function launchStandalone(permission) {
  const standalone = createStandaloneServices(permission);
  const instance = createInstance();
  const {input} = await openWindow(createDevice(), instance, {standalone});
  return {input, instance, deviceState: standalone.deviceState};
}

test('the app starts on the default device', async () => {
  const {input} = await launchStandalone('granted');
  expect(input.getState().activeDeviceId).toBe('built-in');
});

test('with access denied, the output is silent until the demo loop is selected', async () => {
  const {input, instance} = await launchStandalone('denied');
  expect(instance.renderBeats(4)).toBe(0);
  await input.getState().selectDemoLoop();
  expect(instance.renderBeats(4)).toBeGreaterThan(0.1);
});

test('capture starts when access is granted later', async () => {
  const {input, deviceState} = await launchStandalone('denied');
  deviceState.setState({permission: 'granted'});
  await waitUntil(() =>
    expect(input.getState().activeDeviceId).toBe('built-in'),
  );
});

test('granting access does not interrupt the demo loop', async () => {
  const {input, deviceState} = await launchStandalone('denied');
  await input.getState().selectDemoLoop();
  deviceState.setState({permission: 'granted'});
  expect(input.getState()).toMatchObject({
    source: 'demoLoop',
    activeDeviceId: null,
  });
});

test('resuming after an interruption reopens the selected device', async () => {
  const {input, deviceState} = await launchStandalone('granted');
  await input.getState().selectDevice('usb');
  deviceState.setState({activeDeviceId: null, errorMessage: 'Interrupted.'});
  await input.getState().startAudio();
  expect(input.getState()).toMatchObject({
    activeDeviceId: 'usb',
    errorMessage: null,
  });
});

test('resuming uses the default device if the selected one is unplugged', async () => {
  const {input, deviceState} = await launchStandalone('granted');
  await input.getState().selectDevice('usb');
  deviceState.setState(({devices}) => ({
    devices: devices.slice(0, 1),
    activeDeviceId: null,
  }));
  await input.getState().startAudio();
  expect(input.getState().activeDeviceId).toBe('built-in');
});

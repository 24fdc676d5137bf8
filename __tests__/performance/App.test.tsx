/** @jest-environment node */
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import React from 'react';
import {Text, TextInput} from 'react-native';
import App from '../../App';
import {createDevice, createInstance} from '../stores/support/harness';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const FIND_OPTIONS = {timeout: 60_000};

jest.useFakeTimers();

function setLayout(element, width, height) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {width, height}}});
}

/** Renders a plugin window with the phone's components, and returns its engine instance. */
async function renderPluginWindow() {
  const {library, sync, settingsStorage} = createDevice();
  const instance = createInstance();
  const services = {
    engine: instance.engine,
    library,
    sync,
    settingsStorage,
    isTablet: false,
    standalone: null,
  };
  await library.loadRecordings();
  render(<App services={services} />);
  setLayout(screen.getByTestId('root-view'), 800, 400);
  setLayout(await screen.findByTestId('xy-pad', {}, FIND_OPTIONS), 784, 270);
  return instance;
}

test('a plugin window disables font scaling for all of its text', async () => {
  await renderPluginWindow();
  const textElements = [Text, TextInput].flatMap(type =>
    screen.UNSAFE_getAllByType(type),
  );
  expect(
    new Set(textElements.map(({props}) => props.allowFontScaling)),
  ).toEqual(new Set([false]));
});

test('screen reader actions move and hold the pad', async () => {
  const {engine, renderBeats} = await renderPluginWindow();
  for (const actionName of ['increment', 'moveDown', 'activate']) {
    fireEvent(screen.getByTestId('xy-pad'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
  }
  renderBeats(1);
  expect(engine.readStatus()).toMatchObject({
    isEngaged: true,
    divisionIndex: 5,
    y: expect.closeTo(0.6),
  });
});

test('closing the window releases the pad', async () => {
  const {engine, renderBeats} = await renderPluginWindow();
  fireEvent(screen.getByTestId('xy-pad'), 'accessibilityTap');
  renderBeats(1);
  expect(engine.readStatus().isEngaged).toBe(true);
  screen.unmount();
  renderBeats(1);
  expect(engine.readStatus().isEngaged).toBe(false);
});

test('Discard is disabled while the name sheet opens', async () => {
  const {recordTake} = await renderPluginWindow();
  recordTake(4);
  const discardButton = await screen.findByRole(
    'button',
    {name: 'Discard'},
    FIND_OPTIONS,
  );
  expect(discardButton).toBeDisabled();
  await waitFor(() => expect(discardButton).toBeEnabled());
});

/** @jest-environment node */
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text, TextInput} from 'react-native';
import {renderApp} from './support/renderApp';

const FIND_OPTIONS = {timeout: 60_000};

test('a plugin window disables font scaling for all of its text', async () => {
  await renderApp({isPlugin: true});
  const textElements = [Text, TextInput].flatMap(type =>
    screen.UNSAFE_getAllByType(type),
  );
  expect(
    new Set(textElements.map(({props}) => props.allowFontScaling)),
  ).toEqual(new Set([false]));
});

test('screen reader actions move and hold the pad', async () => {
  const {engine, renderBeats} = await renderApp({isPlugin: true});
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
  const {engine, renderBeats} = await renderApp({isPlugin: true});
  fireEvent(screen.getByTestId('xy-pad'), 'accessibilityTap');
  renderBeats(1);
  expect(engine.readStatus().isEngaged).toBe(true);
  screen.unmount();
  renderBeats(1);
  expect(engine.readStatus().isEngaged).toBe(false);
});

test('Discard is disabled while the name sheet opens', async () => {
  const {recordTake} = await renderApp({isPlugin: true});
  recordTake(4);
  const discardButton = await screen.findByRole(
    'button',
    {name: 'Discard'},
    FIND_OPTIONS,
  );
  expect(discardButton).toBeDisabled();
  await waitFor(() => expect(discardButton).toBeEnabled());
});

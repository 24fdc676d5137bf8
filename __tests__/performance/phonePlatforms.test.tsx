/** @jest-environment node */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import {GestureDetector, PointerType} from 'react-native-gesture-handler';
import {advanceTimers, pressButton, renderApp} from './support/renderApp';

const PHONE_SIZE = {width: 400, height: 800};

/** A finger in the 1/8 zone. */
const TOUCH_EVENT = {
  pointerType: PointerType.TOUCH,
  changedTouches: [{id: 0, x: 180, y: 400}],
};

function getPadCallbacks() {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({props}) => props.children.props.testID === 'xy-pad').props.gesture
    .handlers;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  {platform: 'ios', isPlugin: false},
  {platform: 'ios', isPlugin: true},
  {platform: 'android', isPlugin: false},
  {platform: 'android', isPlugin: true},
])('on $platform with isPlugin $isPlugin', ({platform, isPlugin}) => {
  let app;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(console, 'error');
    jest.spyOn(console, 'warn');
    app = await renderApp({isPlugin, ...PHONE_SIZE});
  });

  test('both screens render without a console error or warning', async () => {
    await pressButton('Settings');
    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
  });

  test('a finger on the pad engages the engine', () => {
    getPadCallbacks().onTouchesDown(TOUCH_EVENT);
    app.renderBeats(1);
    expect(app.engine.readStatus()).toMatchObject({
      isEngaged: true,
      divisionIndex: 4,
    });
  });

  test('a take is saved under the typed name', async () => {
    app.recordTake(4);
    await advanceTimers();
    fireEvent.changeText(screen.getByDisplayValue('Recording 1'), 'Sweep');
    await pressButton('Save');
    expect(app.device.getNames()).toEqual(['Sweep']);
  });
});

test('the end of a gesture releases a move that raced with a lift on the JS thread', async () => {
  const {engine, renderBeats} = await renderApp({
    isPlugin: false,
    ...PHONE_SIZE,
  });
  const {onTouchesDown, onFinalize} = getPadCallbacks();
  onTouchesDown(TOUCH_EVENT);
  await pressButton('Settings');
  // The move that the UI thread sends before it receives the lift.
  engine.sendTouch(0.45, 0.5, true);
  onFinalize(TOUCH_EVENT);
  renderBeats(1);
  expect(engine.readStatus().isEngaged).toBe(false);
});

describe('the BPM field on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Keyboard, 'dismiss');
    await renderApp({isPlugin: false, ...PHONE_SIZE});
    fireEvent(screen.getByDisplayValue('120'), 'focus');
  });

  test('is blurred by a touch on the pad', async () => {
    getPadCallbacks().onTouchesDown(TOUCH_EVENT);
    await advanceTimers();
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test('is blurred when Back hides the keyboard', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {DeviceEventEmitter, Platform, TextInput} from 'react-native';
import {KeyboardAvoider} from '../../src/ui/KeyboardAvoider';
import {TextField} from '../../src/ui/TextField';

afterEach(() => jest.restoreAllMocks());

describe('KeyboardAvoider on edge-to-edge Android', () => {
  const WINDOW_HEIGHT = 800;
  const KEYBOARD_HEIGHT = 300;
  const SYSTEM_BARS_HEIGHT = 72;

  function emitKeyboardEvent(eventName, screenY) {
    return act(async () => {
      DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY}});
    });
  }

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<KeyboardAvoider />);
    fireEvent(screen.root, 'layout', {
      nativeEvent: {layout: {y: 0, height: WINDOW_HEIGHT}},
      persist() {},
    });
    await emitKeyboardEvent('keyboardDidShow', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
  });

  test('pads by the height of the keyboard', () => {
    expect(screen.root).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
  });

  test('leaves no padding after the keyboard hides', async () => {
    await emitKeyboardEvent(
      'keyboardDidHide',
      WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT,
    );
    expect(screen.root).toHaveStyle({paddingBottom: 0});
  });
});

test('a TextField with autoFocus selects its text on iOS', () => {
  render(<TextField label="Name" value="Sweep" autoFocus selectTextOnFocus />);
  const setSelection = jest.fn();
  screen.UNSAFE_getByType(TextInput).instance.setSelection = setSelection;
  fireEvent(screen.getByDisplayValue('Sweep'), 'focus');
  expect(setSelection).toHaveBeenCalledWith(0, 'Sweep'.length);
});

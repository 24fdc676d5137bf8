import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React, {useState} from 'react';
import {BackHandler, Text} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {BottomSheet} from '../../src/ui/BottomSheet';
import {RootSizeProvider} from '../../src/ui/RootSize';
import {Screen} from '../../src/ui/Screen';

function ScreenWithSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const sheet = (
    <BottomSheet
      title="Sheet"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}>
      <Text>Sheet content</Text>
    </BottomSheet>
  );
  return (
    <Screen overlays={sheet}>
      <Text>Screen content</Text>
    </Screen>
  );
}

function renderOpenSheet() {
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <RootSizeProvider>
          <ScreenWithSheet />
        </RootSizeProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('root-view'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
}

/** Returns whether the event was consumed. */
async function pressAndroidBack() {
  const [, listener] = BackHandler.addEventListener.mock.lastCall;
  const isConsumed = await act(async () => listener());
  await act(() => jest.runAllTimersAsync());
  return isConsumed;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener');
});

test('hides the screen from screen readers while it is open', () => {
  renderOpenSheet();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('closes on Android back', async () => {
  renderOpenSheet();
  await pressAndroidBack();
  expect(screen.queryByText('Sheet content')).toBeNull();
  expect(screen.getByText('Screen content')).toBeVisible();
});

test('does not pass Android back to the navigator', async () => {
  renderOpenSheet();
  expect(await pressAndroidBack()).toBe(true);
});

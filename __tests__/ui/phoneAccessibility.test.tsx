/** Covers the props and events that exist only on a phone, which the browser tests cannot reach. */
import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from '../../src/design/theme';
import {AppText} from '../../src/ui/AppText';
import {Button} from '../../src/ui/Button';
import {Slider} from '../../src/ui/Slider';
import {TextField} from '../../src/ui/TextField';

function renderControl(control, isExtension = false) {
  render(
    <GestureHandlerRootView>
      <ThemeProvider isTablet={false} isExtension={isExtension}>
        {control}
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
}

describe.each([
  {isExtension: false, allowFontScaling: true},
  {isExtension: true, allowFontScaling: false},
])('with isExtension $isExtension', ({isExtension, allowFontScaling}) => {
  test(`text has allowFontScaling ${allowFontScaling}`, () => {
    renderControl(<AppText>Latch</AppText>, isExtension);
    expect(screen.getByText('Latch')).toHaveProp(
      'allowFontScaling',
      allowFontScaling,
    );
  });

  test(`an input has allowFontScaling ${allowFontScaling}`, () => {
    renderControl(<TextField label="Name" value="Sweep" />, isExtension);
    expect(screen.getByDisplayValue('Sweep')).toHaveProp(
      'allowFontScaling',
      allowFontScaling,
    );
  });
});

describe('Button', () => {
  function renderButton(props = {}) {
    const onPress = jest.fn();
    renderControl(<Button label="Save" onPress={onPress} {...props} />);
    return {onPress, button: screen.getByRole('button', {name: 'Save'})};
  }

  test('is activated by VoiceOver', () => {
    const {button, onPress} = renderButton();
    fireEvent(button, 'accessibilityTap');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is activated by TalkBack', () => {
    const {button, onPress} = renderButton();
    fireEvent(button, 'click', {nativeEvent: {}});
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('ignores the click that follows a touch', () => {
    const {button, onPress} = renderButton();
    fireEvent(button, 'click', {nativeEvent: {pointerType: 'touch'}});
    expect(onPress).not.toHaveBeenCalled();
  });

  test('ignores screen readers while it is disabled', () => {
    const {button, onPress} = renderButton({isDisabled: true});
    fireEvent(button, 'accessibilityTap');
    fireEvent(button, 'click', {nativeEvent: {}});
    expect(onPress).not.toHaveBeenCalled();
  });
});

test.each([
  ['increment', 0, 0.1],
  ['decrement', 0, -0.1],
  ['increment', 0.95, 1],
])(
  'a screen reader %s moves a slider from %d to %d',
  (actionName, value, expected) => {
    const onChange = jest.fn();
    renderControl(
      <Slider
        label="Curve"
        range={{min: -1, max: 1}}
        value={value}
        valueText={String(value)}
        onChange={onChange}
      />,
    );
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
    expect(onChange).toHaveBeenCalledWith(expected);
  },
);

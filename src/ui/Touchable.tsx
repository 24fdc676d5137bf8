import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NativeSyntheticEvent, StyleProp, ViewStyle} from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import {opacities, sizes} from '../design/tokens';

const MAX_PRESS_DISTANCE = 20;
const MAX_PRESS_DURATION_MS = 60_000;

export interface TouchableProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'switch' | 'radio';
  /** The state of a switch, a radio or a toggle button. */
  isOn?: boolean;
  /** The state of a button that discloses other content. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** Calls `onPress` on touch-down instead of on release, for timing-critical controls. */
  isImmediate?: boolean;
  /** Read by a screen reader after the name. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: React.ReactNode;
}

/**
 * The base of every control that is pressed. It uses a gesture-handler tap
 * because `Pressable` fails under a second finger on Android: the responder
 * system receives no touches while another gesture is active.
 */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isOn,
  isExpanded,
  isDisabled = false,
  isImmediate = false,
  hint,
  style,
  testID,
  children,
}: TouchableProps): React.JSX.Element {
  const [isPressed, setIsPressed] = useState(false);
  const isButton = role === 'button';

  function handleTap(pointerType: PointerType): void {
    const isFollowedByClick = isButton && pointerType === PointerType.KEY;
    if (!isFollowedByClick) {
      onPress();
    }
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDistance(MAX_PRESS_DISTANCE)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onBegin(event => {
      setIsPressed(true);
      if (isImmediate) {
        handleTap(event.pointerType);
      }
    })
    .onEnd((event, isSuccess) => {
      if (isSuccess && !isImmediate) {
        handleTap(event.pointerType);
      }
    })
    .onFinalize(() => setIsPressed(false));

  /** A click without a pointer comes from a keyboard or from TalkBack. */
  function handleClick(
    event: NativeSyntheticEvent<{pointerType?: string}>,
  ): void {
    if (!isDisabled && !event.nativeEvent.pointerType) {
      onPress();
    }
  }

  // View accepts these props, but its TypeScript declaration omits them.
  const undeclaredProps = {
    onClick: handleClick,
    'aria-pressed': isButton ? isOn : undefined,
  };

  return (
    <GestureDetector gesture={tapGesture} touchAction="manipulation">
      <View
        {...undeclaredProps}
        accessible
        role={role}
        tabIndex={isDisabled ? -1 : 0}
        aria-label={label}
        aria-checked={isButton ? undefined : isOn}
        aria-expanded={isExpanded}
        aria-disabled={isDisabled}
        accessibilityState={isButton ? {selected: isOn} : undefined}
        accessibilityHint={hint}
        onAccessibilityTap={isDisabled ? undefined : () => onPress()}
        testID={testID}
        style={[
          styles.target,
          style,
          isPressed && styles.pressed,
          isDisabled && styles.disabled,
        ]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    cursor: 'pointer',
  },
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});

import type {AccessibilityActionEvent, ViewProps} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A screen reader crosses the whole range in 20 swipes. */
const SCREEN_READER_STEP = 0.05;

const KEY_STEPS: Record<string, number | undefined> = {
  ArrowRight: 0.01,
  ArrowUp: 0.01,
  ArrowLeft: -0.01,
  ArrowDown: -0.01,
  PageUp: 0.1,
  PageDown: -0.1,
  End: 1,
  Home: -1,
};

interface KeyDownEvent {
  nativeEvent: {key: string};
  preventDefault(): void;
}

interface AdjustableOptions {
  label: string;
  /** Position within the control's range, from 0 to 1. */
  position: number;
  /** The value as a screen reader announces it. */
  valueText: string;
  onChange: (position: number) => void;
}

/** Returns the View props that let a screen reader or a keyboard operate a slider. */
export function getAdjustableProps({
  label,
  position,
  valueText,
  onChange,
}: AdjustableOptions): ViewProps & {onKeyDown(event: KeyDownEvent): void} {
  function movePosition(step: number): void {
    onChange(Math.min(1, Math.max(0, position + step)));
  }

  return {
    accessible: true,
    // Only this legacy role name gives the view the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    // The native views accept only integers here.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(position * 100),
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction(event: AccessibilityActionEvent): void {
      const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
      movePosition(direction * SCREEN_READER_STEP);
    },
    onKeyDown(event: KeyDownEvent): void {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (step !== undefined) {
        event.preventDefault();
        movePosition(step);
      }
    },
  };
}

import {useState} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {clamp} from 'react-native-reanimated';
import {useSettings} from '../../hooks/useStores';
import {ZONE_COUNT} from '../../services/engine/displayFormulas';
import {getAdjustableProps} from '../../ui/adjustableProps';
import type {PadTouch} from './padState';
import {formatRateAt, getZoneCenter} from './padText';

const HEIGHT_STEP_COUNT = 10;

const ACCESSIBILITY_ACTIONS = [
  {name: 'increment'},
  {name: 'decrement'},
  {name: 'activate', label: 'Hold or release'},
  {name: 'moveUp', label: 'More depth'},
  {name: 'moveDown', label: 'Less depth'},
];

const ACTION_STEPS: Record<string, {zone: number; height: number} | undefined> =
  {
    increment: {zone: 1, height: 0},
    decrement: {zone: -1, height: 0},
    moveUp: {zone: 0, height: 1},
    moveDown: {zone: 0, height: -1},
  };

const KEY_ACTIONS: Record<string, string | undefined> = {
  ArrowRight: 'increment',
  ArrowLeft: 'decrement',
  ArrowUp: 'moveUp',
  ArrowDown: 'moveDown',
  Enter: 'activate',
  ' ': 'activate',
};

/** Returns the View props that let a screen reader or a keyboard move and hold a virtual finger. */
export function usePadAccessibility(
  touch: SharedValue<PadTouch>,
  applyTouch: (touch: PadTouch) => void,
): ReturnType<typeof getAdjustableProps> {
  const [cell, setCell] = useState({zone: 4, height: 7});
  const rateText = useSettings(state =>
    formatRateAt(getZoneCenter(cell.zone), state.effect),
  );

  function touchCell({zone, height}: typeof cell, isDown: boolean): void {
    applyTouch({x: getZoneCenter(zone), y: height / HEIGHT_STEP_COUNT, isDown});
  }

  function performAction(actionName: string): void {
    const {isDown} = touch.get();
    const step = ACTION_STEPS[actionName];
    if (step === undefined) {
      touchCell(cell, !isDown);
      return;
    }
    const nextCell = {
      zone: clamp(cell.zone + step.zone, 0, ZONE_COUNT - 1),
      height: clamp(cell.height + step.height, 0, HEIGHT_STEP_COUNT),
    };
    setCell(nextCell);
    if (isDown) {
      touchCell(nextCell, true);
    }
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': 'XY pad',
    'aria-valuemin': 0,
    'aria-valuemax': ZONE_COUNT - 1,
    'aria-valuenow': cell.zone,
    'aria-valuetext': `${rateText}, depth ${
      (cell.height * 100) / HEIGHT_STEP_COUNT
    }%`,
    accessibilityHint: 'Double-tap to hold or release the effect.',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
      performAction(nativeEvent.actionName),
    // VoiceOver reports a double tap here, and TalkBack as the "activate" action.
    onAccessibilityTap: () => performAction('activate'),
    onKeyDown(event): void {
      const actionName = KEY_ACTIONS[event.nativeEvent.key];
      if (actionName !== undefined) {
        event.preventDefault();
        performAction(actionName);
      }
    },
  };
}

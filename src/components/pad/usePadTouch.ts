import {useCallback, useEffect, useMemo} from 'react';
import {AppState, Keyboard} from 'react-native';
import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type PanGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import {clamp, useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from '../../hooks/useStores';
import type {PadSize, PadTouch} from './padState';

const NO_POINTER_ID = -1;
const KEYBOARD_POINTER_TYPE = PointerType.KEY;

interface PadTouchControl {
  gesture: PanGesture;
  touch: SharedValue<PadTouch>;
  /** Sends a touch to the engine and draws it. Callable from either thread. */
  applyTouch: (touch: PadTouch) => void;
}

/** A worklet cannot capture `Keyboard`, which is a class instance. */
function dismissKeyboard(): void {
  Keyboard.dismiss();
}

/**
 * Sends the first finger on the pad to the engine from the UI thread. Fingers
 * that land while it is down are ignored, also after it lifts.
 */
export function usePadTouch(
  size: SharedValue<PadSize>,
  isFocused: boolean,
): PadTouchControl {
  const {sendTouch} = useServices().engine;
  const touch = useSharedValue<PadTouch>({x: 0.5, y: 0.5, isDown: false});
  const pointerId = useSharedValue(NO_POINTER_ID);

  const applyTouch = useCallback(
    (nextTouch: PadTouch): void => {
      'worklet';
      sendTouch(nextTouch.x, nextTouch.y, nextTouch.isDown);
      touch.value = nextTouch;
    },
    [sendTouch, touch],
  );

  const liftTouch = useCallback((): void => {
    'worklet';
    pointerId.value = NO_POINTER_ID;
    // Unconditional: a lift on the JS thread can race with a move on the UI
    // thread, and leave `touch` lifted while the engine's finger is down.
    const {x, y} = touch.value;
    applyTouch({x, y, isDown: false});
  }, [applyTouch, pointerId, touch]);

  const gesture = useMemo(() => {
    function findTrackedPointer(
      event: GestureTouchEvent,
    ): TouchData | undefined {
      'worklet';
      return event.changedTouches.find(({id}) => id === pointerId.value);
    }

    function followPointer(event: GestureTouchEvent): void {
      'worklet';
      const pointer = findTrackedPointer(event);
      const {width, height} = size.value;
      if (pointer !== undefined && width > 0 && height > 0) {
        applyTouch({
          x: clamp(pointer.x / width, 0, 1),
          y: clamp(1 - pointer.y / height, 0, 1),
          isDown: true,
        });
      }
    }

    return Gesture.Pan()
      .minDistance(0)
      .onTouchesDown(event => {
        const isFinger = event.pointerType !== KEYBOARD_POINTER_TYPE;
        if (isFinger && pointerId.value === NO_POINTER_ID) {
          pointerId.value = event.changedTouches[0].id;
          followPointer(event);
          scheduleOnRN(dismissKeyboard);
        }
      })
      .onTouchesMove(followPointer)
      .onTouchesUp(event => {
        if (findTrackedPointer(event) !== undefined) {
          liftTouch();
        }
      })
      .onTouchesCancelled(liftTouch)
      .onFinalize(event => {
        if (event.pointerType !== KEYBOARD_POINTER_TYPE) {
          liftTouch();
        }
      });
  }, [applyTouch, liftTouch, pointerId, size]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        liftTouch();
      }
    });
    return () => {
      subscription.remove();
      liftTouch();
    };
  }, [isFocused, liftTouch]);

  return {gesture, touch, applyTouch};
}

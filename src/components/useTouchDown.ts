import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

type PressHandler = (event: GestureResponderEvent) => void;

/**
 * Returns the props of a button that acts on touch-down. A press with no touch-down, from a
 * screen reader or a keyboard, calls `onPressWithoutTouch` instead.
 */
export function useTouchDown(
  onTouchDown: PressHandler,
  onPressWithoutTouch: PressHandler = onTouchDown,
): { onPressIn: PressHandler; onPress: PressHandler } {
  const hasTouchedDown = useRef(false);
  return {
    onPressIn(event) {
      hasTouchedDown.current = true;
      onTouchDown(event);
    },
    onPress(event) {
      if (!hasTouchedDown.current) onPressWithoutTouch(event);
      hasTouchedDown.current = false;
    },
  };
}

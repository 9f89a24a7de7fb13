import { useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { useTouchDown } from './useTouchDown';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

type HoldRepeatProps = Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onPress'>;

/**
 * Returns the props of a button that calls `onStep` on touch-down and repeatedly while held, then
 * `onRelease`. A hold keeps its first `onStep`, which must therefore not capture the value.
 */
export function useHoldRepeat(onStep: () => void, onRelease: () => void): HoldRepeatProps {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  /** Each deadline follows from the previous one, so late timers do not slow the rate. */
  function scheduleStep(deadlineMs: number): void {
    timer.current = setTimeout(() => {
      onStep();
      scheduleStep(Math.max(deadlineMs + REPEAT_INTERVAL_MS, Date.now()));
    }, deadlineMs - Date.now());
  }

  function startHold(): void {
    // Pressable skips `onPressOut` between two presses in quick succession.
    clearTimeout(timer.current);
    playSelectionHaptic();
    onStep();
    scheduleStep(Date.now() + REPEAT_DELAY_MS);
  }

  function endHold(): void {
    clearTimeout(timer.current);
    onRelease();
  }

  function stepOnce(): void {
    onStep();
    onRelease();
  }

  return { ...useTouchDown(startHold, stepOnce), onPressOut: endHold };
}

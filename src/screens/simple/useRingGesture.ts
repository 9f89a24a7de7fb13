import { useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/src/components/haptics';
import { moveRingDrag, startRingDrag, type RingDrag, type RingPoint } from '@/src/rhythm/ringDrag';
import { useActions } from '@/src/state/hooks';

/** The diameter of the central disc, as a fraction of the ring's. */
export const DISC_RATIO = 0.77;

const DRAG_THRESHOLD = 8;

type Options = {
  size: number;
  bpm: number;
  onDiscPress: () => void;
  onDiscLongPress: () => void;
};

type RingTouch = 'none' | 'pressingDisc' | 'dragging';

/** A touch on the ring is a drag, a press or a long press of the disc, and never two of them. */
export function useRingGesture(options: Options): { gesture: ComposedGesture; touch: RingTouch } {
  const { size, bpm, onDiscPress, onDiscLongPress } = options;
  const { editRecord, saveRecord } = useActions();
  const [touch, setTouch] = useState<RingTouch>('none');
  const drag = useRef<RingDrag>({ exactBpm: bpm, angleDegrees: null });

  function getRingPoint(event: { x: number; y: number }): RingPoint {
    return { x: (2 * event.x) / size - 1, y: (2 * event.y) / size - 1 };
  }

  function isOnDisc(event: { x: number; y: number }): boolean {
    const { x, y } = getRingPoint(event);
    return Math.hypot(x, y) <= DISC_RATIO;
  }

  // The angle counts from touch-down, so the distance to the threshold is not lost.
  function handleTouchDown(event: { x: number; y: number }): void {
    drag.current = startRingDrag(bpm, getRingPoint(event));
    setTouch(isOnDisc(event) ? 'pressingDisc' : 'dragging');
  }

  function handleDrag(event: { x: number; y: number }): void {
    const previousBpm = Math.round(drag.current.exactBpm);
    drag.current = moveRingDrag(drag.current, getRingPoint(event));
    const nextBpm = Math.round(drag.current.exactBpm);
    setTouch('dragging');
    if (nextBpm === previousBpm) return;
    playSelectionHaptic();
    editRecord('simple', { bpm: nextBpm });
  }

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks; it does not call them. */
  const pan = Gesture.Pan()
    .withTestId('ring-pan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(handleTouchDown)
    .onStart(handleDrag)
    .onUpdate(handleDrag)
    .onEnd(() => void saveRecord('simple'))
    .onFinalize(() => setTouch('none'));
  /* eslint-enable react-hooks/refs */

  const longPress = Gesture.LongPress()
    .withTestId('ring-long-press')
    .runOnJS(true)
    // A finger resting on the ticks can still start a drag.
    .enabled(touch !== 'dragging')
    .onStart(onDiscLongPress);

  const tap = Gesture.Tap()
    .withTestId('ring-tap')
    .runOnJS(true)
    .onStart((event) => {
      if (isOnDisc(event)) onDiscPress();
    });

  return { gesture: Gesture.Race(pan, longPress, tap), touch };
}

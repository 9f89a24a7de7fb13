import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const SHEET_DISMISS_MS = 300;

/** Like the native sheets, reports `onClose` only when its dismissal has finished. */
export function BottomSheet({ ref, onClose, ...props }) {
  useImperativeHandle(ref, () => ({ close: () => setTimeout(onClose, SHEET_DISMISS_MS) }));
  return <View testID="bottom-sheet" {...props} />;
}

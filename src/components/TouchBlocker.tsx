import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap does not press
 * a control that the first tap brought under the finger.
 */
export function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking ? <View testID="touch-blocker" style={styles.blocker} /> : null;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view that has no background.
  blocker: { position: 'absolute', inset: 0, backgroundColor: '#80808001' },
});

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Above the double-tap interval of both platforms. */
const GUARD_DURATION_MS = 400;

/**
 * Covers its parent briefly after mounting. Mount it when a tap puts another control under the finger,
 * so that the second tap of a double tap does not press that control.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

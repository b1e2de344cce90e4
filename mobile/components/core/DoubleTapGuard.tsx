import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores touches just after it mounts, so that a double tap on the previous view cannot press an irreversible button. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={{ pointerEvents: acceptsTouches ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}

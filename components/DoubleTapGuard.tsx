import {useEffect, useState, type FC, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from './layout/Stack';

// Longer than the 300 ms within which Android counts two taps as a double tap.
const GUARD_DURATION_MS = 350;

const styles = StyleSheet.create({locked: {pointerEvents: 'none'}});

/** Ignores touches briefly after `pageIndex` changes, without dimming anything. */
export const DoubleTapGuard: FC<PropsWithChildren<{pageIndex: number}>> = ({
  pageIndex,
  children,
}) => {
  const [unlockedIndex, setUnlockedIndex] = useState<number>();
  const isLocked = unlockedIndex !== pageIndex;

  useEffect(() => {
    const timer = setTimeout(
      () => setUnlockedIndex(pageIndex),
      GUARD_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [pageIndex]);

  return (
    <Stack
      gap="sm"
      role="group"
      aria-disabled={isLocked}
      style={isLocked && styles.locked}>
      {children}
    </Stack>
  );
};

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Tabs stay mounted while hidden, and pushes or other devices change the archive meanwhile. */
export function useReloadOnReturn(reload: () => unknown): void {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) reload();
      return () => {
        hasLeft.current = true;
      };
    }, [reload])
  );
}

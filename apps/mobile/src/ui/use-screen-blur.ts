import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when the enclosing screen or its tab loses focus. Does nothing outside a screen. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);

  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
  // Beside an open conversation, Search is visible without having focus, so only its tab blurs.
  useEffect(() => navigation?.getParent()?.addListener('blur', () => handleBlur()), [navigation]);
}

import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for the sidebar and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

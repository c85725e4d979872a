import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/**
 * Takes a covered screen out of a browser's tab order without changing its layout or scroll
 * offset. On a phone, react-native-screens detaches covered screens, so this is a plain View.
 */
export function InertView({ isInert, ...viewProps }: InertViewProps): ReactElement {
  const browserProps = Platform.OS === 'web' ? { inert: isInert } : {};
  return <View {...viewProps} {...browserProps} />;
}

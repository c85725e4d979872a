import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

const MARK =
  'M8 2h8M5.5 5.2h13M7 8.5h10a4 4 0 0 1 4 4v2.5a4 4 0 0 1-4 4h-5l-4.5 3.2V19H7a4 4 0 0 1-4-4v-2.5a4 4 0 0 1 4-4ZM9 13.75h6';

export function Logo({ size }: { size: number }): ReactElement {
  const { primary } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={MARK}
          stroke={primary}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

import { SOURCE_LABELS, type Source } from '@aforesaid/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, tint, useColors, type ColorName } from './theme';

export function Badge({ label, color }: { label: string; color: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tint(colors[color]) }]}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function SourceBadge({ source }: { source: Source }): ReactElement {
  return <Badge label={SOURCE_LABELS[source]} color={source} />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: 8, paddingVertical: 2.5 },
});

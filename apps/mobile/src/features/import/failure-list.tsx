import type { ImportRecord } from '@aforesaid/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/format';
import { Note, Text, Touchable } from '../../ui';

/** Which conversations failed and why, folded until asked for. */
export function FailureList({ records }: { records: ImportRecord[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const failures = records.flatMap(record => record.failures);
  const failed = records.reduce((sum, record) => sum + record.counts.failed, 0);
  if (failed === 0 || failures.length === 0) return null;

  return (
    <View style={styles.list}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="detail" color="primary">
          {isOpen ? 'Hide what failed' : 'Show what failed'}
        </Text>
      </Touchable>
      {isOpen &&
        failures.map(({ title, reason }, index) => (
          <View key={index}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Note>{reason}</Note>
          </View>
        ))}
      {isOpen && failed > failures.length && (
        <Note>And {formatCount(failed - failures.length)} more.</Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  toggle: { alignSelf: 'flex-start', marginVertical: -8 },
});

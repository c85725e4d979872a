import type { Message } from '@aforesaid/contract';
import { DateTime } from 'luxon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOCALE } from '../../../lib/format';
import { CopyButton, Text } from '../../../ui';

/** On a phone a text selection can't span blocks, so the whole answer needs a copy button. */
export const AnswerFooter = memo(function AnswerFooter(props: { message: Message }): ReactElement {
  const { content, model, createdAt } = props.message;
  const time =
    createdAt && DateTime.fromISO(createdAt, { locale: LOCALE }).toFormat('LLL d, h:mm a');
  return (
    <View style={styles.footer}>
      <Text variant="detail" color="muted" numberOfLines={1} style={styles.metadata}>
        {[time, model].filter(Boolean).join(' · ')}
      </Text>
      <CopyButton text={content} label="Copy answer" />
    </View>
  );
});

const styles = StyleSheet.create({
  // The button's touch target takes the place of the bubble's bottom margin.
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    paddingStart: 16,
    paddingEnd: 4,
  },
  metadata: { flex: 1 },
});

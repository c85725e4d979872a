import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../lib/format';
import { Card, Icon, IconTile, Note, Text, Touchable } from '../../ui';
import { useKeys } from './use-keys';

/** The way in from the Import screen. */
export function LocalSourcesCard({ onPress }: { onPress(): void }): ReactElement {
  const activeKeys = useKeys().data?.filter(key => key.status === 'active').length ?? 0;
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <IconTile glyph={KeyRound} color="local" />
        <View style={styles.words}>
          <Text variant="strong">Local sources</Text>
          <Note>LM Studio, Open WebUI{activeKeys > 0 && ` · ${countOf(activeKeys, 'key')}`}</Note>
        </View>
        <Icon glyph={ChevronRight} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});

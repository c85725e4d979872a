import type { ExportOwner } from '@aforesaid/importers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../lib/format';
import { Group, Icon, Note, Text, Touchable } from '../../ui';

interface OwnerChoiceProps {
  owners: ExportOwner[];
  onChoose(owner: ExportOwner): void;
}

export function OwnerChoice({ owners, onChoose }: OwnerChoiceProps): ReactElement {
  return (
    <>
      <Note>
        This export holds the chats of {owners.length} people. Choose the one with your titles.
      </Note>
      <Group>
        {owners.map(owner => (
          <Touchable key={owner.id} onPress={() => onChoose(owner)} style={styles.owner}>
            <View style={styles.words}>
              <Text variant="strong">{countOf(owner.part.total, 'conversation')}</Text>
              {owner.sampleTitles.map((title, index) => (
                <Text key={index} variant="detail" color="muted" numberOfLines={1}>
                  {title}
                </Text>
              ))}
            </View>
            <Icon glyph={ChevronRight} color="muted" />
          </Touchable>
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  words: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useIsOnline } from '../../api/session-provider';
import type { ImportStackScreenProps } from '../../navigation/routes';
import { useReloadOnReturn } from '../../navigation/use-reload-on-return';
import { Note, Screen, ScreenTitle, Section, useRefresh } from '../../ui';
import { LocalSourcesCard } from '../local-sources/local-sources-card';
import { ImportHistory } from './import-history';
import { RestoreArchive } from './restore-archive';
import { SourceCard } from './source-card';
import { useImports } from './use-imports';

export function ImportScreen({ navigation }: ImportStackScreenProps<'Import'>): ReactElement {
  const isOnline = useIsOnline();
  const { refetch } = useImports();
  const refresh = useRefresh(refetch);
  useReloadOnReturn(refetch);

  return (
    <Screen refreshControl={refresh.control}>
      <ScreenTitle title="Import">{refresh.button}</ScreenTitle>
      {!isOnline && <Note>Importing and deleting need a connection.</Note>}
      <SourceCard source="chatgpt" />
      <SourceCard source="claude" />
      <SourceCard source="gemini" />
      <LocalSourcesCard onPress={() => navigation.navigate('LocalSources')} />
      <RestoreArchive />
      <Section title="History">
        <ImportHistory />
      </Section>
    </Screen>
  );
}

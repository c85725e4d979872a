import type { Insights } from '@aforesaid/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/session-provider';
import { describeError } from '../../lib/describe-error';
import { deviceTimeZone } from '../../lib/format';
import type { TabParams } from '../../navigation/routes';
import { useReloadOnReturn } from '../../navigation/use-reload-on-return';
import { useServices } from '../../services';
import {
  Button,
  EmptyState,
  ErrorState,
  ErrorText,
  LoadingState,
  Screen,
  ScreenTitle,
  useRefresh,
} from '../../ui';
import { useOpenSearch } from '../search/use-open-search';
import { MonthChart } from './month-chart';
import { SourceChart } from './source-chart';
import { TopModels } from './top-models';
import { Totals } from './totals';

export function InsightsScreen(): ReactElement {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const timeZone = deviceTimeZone();
  const { data, error, refetch } = useQuery({
    queryKey: ['insights', timeZone],
    queryFn: () => api.getInsights(timeZone),
  });
  const refresh = useRefresh(refetch);
  useReloadOnReturn(refetch);

  return (
    <Screen refreshControl={refresh.control}>
      <ScreenTitle title="Insights">{refresh.button}</ScreenTitle>
      {data && error && isOnline && (
        <ErrorText message={`Couldn't refresh. ${describeError(error)}`} />
      )}
      {data && (data.totals.conversations > 0 ? <Figures insights={data} /> : <NoData />)}
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  );
}

function Figures({ insights }: { insights: Insights }): ReactElement {
  const openSearch = useOpenSearch();
  return (
    <>
      <Totals {...insights.totals} />
      <View style={styles.charts}>
        <MonthChart months={insights.months} onSearch={openSearch} />
        <SourceChart sources={insights.sources} onSearch={openSearch} />
        <TopModels models={insights.models} onSearch={openSearch} />
      </View>
    </>
  );
}

function NoData(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  return (
    <EmptyState
      glyph={ChartColumn}
      title="No data yet"
      message="Import an export to see your conversations by month, source and model."
    >
      <Button
        label="Go to Import"
        onPress={() => navigation.navigate('ImportTab', { screen: 'Import', pop: true })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ charts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });

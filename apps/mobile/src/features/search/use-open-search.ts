import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SearchParams, TabParams } from '../../navigation/routes';

/** Shows Search with exactly this query and these filters, from any tab. */
export function useOpenSearch(): (params: SearchParams) => void {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  return useCallback(
    params => navigation.navigate('SearchTab', { screen: 'Search', params, pop: true }),
    [navigation]
  );
}

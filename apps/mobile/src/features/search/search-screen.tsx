import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import type { SearchStackScreenProps } from '../../navigation/routes';
import { COLUMN_WIDTH, GUTTER, ScreenTitle, useRefresh } from '../../ui';
import { FilterChips, type FilterName } from './filters/filter-chips';
import { FiltersSheet } from './filters/filters-sheet';
import { useSavedFilters } from './filters/use-saved-filters';
import { QueryField } from './query-field';
import { ResultList } from './result-list';
import { useSearchKeys } from './use-search-keys';
import { useSearchResults } from './use-search-results';
import { useSearchRoute } from './use-search-route';

export function SearchScreen(props: SearchStackScreenProps<'Search'>): ReactElement {
  const route = useSearchRoute(props);
  const { q = '', ...filters } = route.params;
  const search = useSearchResults(route.params, useSavedFilters(route));
  const refresh = useRefresh(search.rerun);
  const inputRef = useRef<TextInput>(null);
  const results = search.found?.results ?? [];
  const focus = useSearchKeys({ inputRef, results, openId: route.openId });
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  // Pushes and running imports add conversations while another tab is in front. This follows the
  // tab, not the screen: Back from a conversation must find the list as it was left.
  const tab = props.navigation.getParent();
  const onReturn = useEffectEvent(search.update);
  useEffect(() => tab?.addListener('focus', () => onReturn()), [tab]);

  function openFilters(filterName: FilterName): void {
    Keyboard.dismiss();
    setOpenFilter(filterName);
  }

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <ScreenTitle title="Search">{refresh.button}</ScreenTitle>
        <QueryField
          query={q}
          isSearching={search.isSearching}
          onSearch={query => route.change({ q: query || undefined })}
          inputRef={inputRef}
        />
        <FilterChips filters={filters} onOpen={openFilters} onChange={route.change} />
      </View>
      <ResultList route={route} search={search} focus={focus} refreshControl={refresh.control} />
      {openFilter && (
        <FiltersSheet
          filters={filters}
          onChange={route.change}
          showsDatesFirst={openFilter === 'Date range'}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4, gap: 8 },
});

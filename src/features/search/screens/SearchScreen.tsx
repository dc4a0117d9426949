import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { hasFilters, NO_FILTERS } from '@/domain/search/filters';
import { searchLibrary } from '@/domain/search/searchLibrary';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { FilterBar } from '../components/FilterBar';
import { NoMatchesView } from '../components/NoMatchesView';
import { ResultList } from '../components/ResultList';
import { SearchField } from '../components/SearchField';
import { Suggestions } from '../components/Suggestions';

export function SearchScreen(): ReactNode {
  const index = useSearchIndex();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The previous results stay on screen until the next ones have rendered.
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => searchLibrary(index, deferredQuery, filters),
    [index, deferredQuery, filters],
  );

  function renderBody(): ReactNode {
    if (deferredQuery === '' && !hasFilters(filters)) {
      return <Suggestions />;
    }
    if (results.length === 0) {
      return (
        <NoMatchesView
          isFiltered={hasFilters(filters)}
          onClearFilters={() => setFilters(NO_FILTERS)}
          onClearQuery={() => setQuery('')}
        />
      );
    }
    // The key resets the scroll offset, so each search starts at its best result.
    return <ResultList key={JSON.stringify([deferredQuery, filters])} results={results} />;
  }

  return (
    <Screen>
      <View className="w-full max-w-reading gap-1.5 self-center px-4 pt-1">
        <SearchField query={query} onChange={setQuery} />
        <FilterBar filters={filters} resultCount={results.length} onChange={setFilters} />
      </View>
      {renderBody()}
    </Screen>
  );
}

import { Fragment, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { DataCredit, FailureNotice, Notice, PauseNotice, Placeholder } from '@/components/ui';
import { isolate } from '@/lib/format/text';
import type { SearchResult } from '@/lib/places/types';

import { SearchRow } from './SearchRow';
import type { TextSearch } from './useTextSearch';

interface SearchResultsProps extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
  /** Shown above the results. */
  children?: ReactNode;
  search: TextSearch;
  renderRow: (result: SearchResult) => ReactNode;
}

function unmatchedWording({ query, results, hasServer }: TextSearch) {
  const hasOthers = results.length > 0;
  if (!hasServer && query.kind === 'name' && query.isAddress) {
    return {
      title: 'Addresses need a search server',
      message: `${hasOthers ? 'Choose' : 'Type'} its town, or paste its coordinates from your maps app.`,
    };
  }
  const advice = hasOthers ? 'These have part of the name.' : 'Check the spelling, or try a town nearby.';
  return {
    title: hasOthers ? 'No exact match' : 'No matches found',
    message: hasServer ? advice : `${advice} Addresses and businesses need a search server.`,
  };
}

/** The rows of a search with all that is to be said about them. New text starts it from the top. */
export function SearchResults({ search, renderRow, children, ...list }: SearchResultsProps) {
  const { query, results, failure, unaskedText, isSearching, isUnmatched } = search;
  const hasRows = results.length > 0;
  const askServer = unaskedText !== undefined && (
    <SearchRow
      icon="search-outline"
      name={`Search for “${isolate(unaskedText)}”`}
      isAccented
      onPress={search.submit}
    />
  );
  return (
    <ScrollView
      key={search.answeredText}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      {...list}
    >
      {children}
      {query.kind === 'invalid' && <Notice kind="caution" title={query.title} message={query.message} />}
      {failure && (
        <FailureNotice kind={failure} server="nominatim" onRetry={search.submit} compact={hasRows} />
      )}
      {isSearching && <PauseNotice server="nominatim" />}
      {isUnmatched && askServer}
      {isUnmatched && !askServer && !isSearching && !failure && (
        <Notice icon="search-outline" compact={hasRows} {...unmatchedWording(search)} />
      )}
      {results.map((result) => (
        <Fragment key={result.id}>{renderRow(result)}</Fragment>
      ))}
      {!isUnmatched && askServer}
      {hasRows && <DataCredit shown={results} />}
      {!hasRows && (isSearching || search.isLoading) && (
        <Placeholder label="Searching for places" height={64} />
      )}
    </ScrollView>
  );
}

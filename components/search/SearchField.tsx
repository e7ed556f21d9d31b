import type { ComponentProps } from 'react';

import { SearchBox } from '@/components/ui';

import type { TextSearch } from './useTextSearch';

type Looks = Pick<ComponentProps<typeof SearchBox>, 'label' | 'placeholder' | 'floating' | 'autoFocus'>;

export function SearchField({ search, ...looks }: Looks & { search: TextSearch }) {
  const { query } = search;
  return (
    <SearchBox
      {...looks}
      value={search.text}
      busy={search.isSearching}
      invalid={query.kind === 'invalid'}
      onFocus={search.prepare}
      onChangeText={search.setText}
      onSubmit={search.submit}
    />
  );
}

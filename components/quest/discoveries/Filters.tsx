import { useState } from 'react';

import { CategoryPills, Dialog, MenuPill, Pill, PillRail, useHeld } from '@/components/ui';
import { isFiltering, NO_FILTER, toggleCategory, type Sort } from '@/lib/discovery/filter';
import { countOf } from '@/lib/format/text';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES } from '@/lib/places/types';
import type { Quest } from '@/lib/quest/types';

import { StretchPills } from './StretchPills';
import type { ListingControls } from './useListing';

const SORTS: { value: Sort; label: string; short: string }[] = [
  { value: 'closest', label: 'Closest to the route', short: '' },
  { value: 'route', label: 'Order along the route', short: 'In order' },
  { value: 'detour', label: 'Shortest detour', short: 'Detour' },
  { value: 'best', label: 'Best first', short: 'Best' },
];

interface FiltersProps {
  quest: Quest;
  listing: ListingControls;
  hereM: number | undefined;
  onFindByName: () => void;
}

export function Filters({ quest, listing, hereM, onFindByName }: FiltersProps) {
  const [isChoosingCategories, setIsChoosingCategories] = useState(false);
  const { filter, setFilter, sort, rows } = listing;
  // Otherwise a change of route would take the pills away, only to bring them back.
  const counts = useHeld(listing.counts, listing.isBlank);
  const parent = rows.find(({ id }) => id === filter.under);
  const hasAllCategories = quest.categories.length === CATEGORIES.length;

  return (
    <>
      <PillRail>
        {parent && (
          <Pill
            kind="action"
            selected
            icon="close"
            label={parent.name}
            aria-label={`Show more than ${parent.name}`}
            onPress={() => setFilter({ under: null })}
          />
        )}
        <Pill kind="action" icon="search" label="" aria-label="Find by name" onPress={onFindByName} />
        <MenuPill
          title="Sort"
          icon="swap-vertical"
          label={SORTS.find(({ value }) => value === sort)!.short}
          options={SORTS}
          value={sort}
          onChange={listing.setSort}
        />
        <StretchPills quest={quest} listing={listing} hereM={hereM} />
        <MenuPill
          title="State"
          label={filter.state ?? 'State'}
          isNarrowing={filter.state !== null}
          value={filter.state}
          onChange={(state) => setFilter({ state })}
          options={[
            { value: null, label: 'All states' },
            ...counts.states.map(({ state, count }) => ({
              value: state,
              label: state,
              detail: countOf(count, 'place'),
            })),
          ]}
        />
        {CATEGORIES.map((category) => {
          const isChosen = filter.categories?.includes(category) ?? false;
          const count = counts.categories[category];
          if (count === 0 && !isChosen) return null;
          return (
            <Pill
              key={category}
              label={CATEGORY_LABELS[category].many}
              category={category}
              count={count || undefined}
              selected={isChosen}
              onPress={() => setFilter({ categories: toggleCategory(filter.categories, category) })}
            />
          );
        })}
        {quest.status !== 'completed' && (
          <Pill
            kind="menu"
            label={hasAllCategories ? 'What to look for' : 'More categories'}
            onPress={() => setIsChoosingCategories(true)}
          />
        )}
        {isFiltering(filter) && (
          <Pill kind="action" icon="close" label="Clear filters" onPress={() => setFilter(NO_FILTER)} />
        )}
      </PillRail>
      <Dialog
        visible={isChoosingCategories}
        title="What to look for"
        cancelLabel="Done"
        onClose={() => setIsChoosingCategories(false)}
      >
        <CategoryPills value={quest.categories} onChange={(categories) => listing.setScope({ categories })} />
      </Dialog>
    </>
  );
}

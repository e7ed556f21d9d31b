import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchResultRow } from '@/components/search/SearchRow';
import { useTextSearch } from '@/components/search/useTextSearch';
import { ActionButton, goBack, themedStyles, Screen, useServers, useUnits } from '@/components/ui';
import { formatWholeDistance } from '@/lib/format/units';
import { distanceM } from '@/lib/geo/point';
import type { SearchResult, Spot } from '@/lib/places/types';
import { toSpot } from '@/lib/search/results';

import { AbroadDialog } from './AbroadDialog';
import { CurrentLocationRow } from './CurrentLocationRow';
import { useRecents } from './useRecents';

const TITLES = { start: 'Start', destination: 'Destination', via: 'Go via' };

export function PlacePickerScreen() {
  const styles = useStyles();
  const units = useUnits();
  const { planner } = useApp();
  const hasRouteServer = Boolean(useServers()?.osrmUrl);
  const params = useLocalSearchParams<{ field?: string }>();
  const field = params.field === 'start' || params.field === 'via' ? params.field : 'destination';
  const [near] = useState(() => {
    const otherEnd = planner.store.getState()[field === 'start' ? 'destination' : 'start'];
    return otherEnd ? [otherEnd] : [];
  });
  const { recents, remember } = useRecents();
  const search = useTextSearch({ near, recents });
  const [abroad, setAbroad] = useState<SearchResult | null>(null);
  const hasChosen = useRef(false);
  const setField = { start: planner.setStart, destination: planner.setDestination, via: planner.addVia }[
    field
  ];

  function finish(take: (spot: Spot) => unknown, spot: Spot) {
    // A second tap while the page slides away would go back twice.
    if (hasChosen.current) return;
    hasChosen.current = true;
    take(spot);
    goBack();
  }

  function choose(result: SearchResult) {
    setAbroad(null);
    remember(result);
    finish(setField, toSpot(result));
  }

  const renderRow = (result: SearchResult) => (
    <SearchResultRow
      result={result}
      isRecent={search.query.kind === 'empty'}
      distance={near[0] && formatWholeDistance(distanceM(near[0], result), units)}
      onPress={() => (result.country && !hasRouteServer ? setAbroad(result) : choose(result))}
    />
  );

  return (
    <Screen
      title={TITLES[field]}
      back
      scroll={false}
      actions={<ActionButton kind="plain" size="small" label="Cancel" onPress={goBack} />}
    >
      <View style={styles.search}>
        <SearchField
          search={search}
          label="Search places"
          placeholder="Town, park, ZIP or map link"
          autoFocus
        />
      </View>
      <SearchResults search={search} renderRow={renderRow} contentContainerStyle={styles.list}>
        {field === 'start' && search.text === '' && (
          <CurrentLocationRow onChoose={(spot) => finish(planner.startFromHere, spot)} />
        )}
      </SearchResults>
      {abroad && <AbroadDialog place={abroad} onUse={() => choose(abroad)} onClose={() => setAbroad(null)} />}
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
}));

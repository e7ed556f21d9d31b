import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '@/components/AppContext';
import { PlaceRow } from '@/components/search/PlaceRow';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { useTextSearch } from '@/components/search/useTextSearch';
import { Dialog, useUnits } from '@/components/ui';
import { measurePlace } from '@/lib/discovery/measurePlace';
import { formatOffRoute } from '@/lib/format/route';
import { pointsAlong } from '@/lib/geo/routeLine';
import type { SearchResult } from '@/lib/places/types';
import type { AddOutcome } from '@/lib/quest/stopActions';

import { AddRefusal } from '../AddStopButton';
import type { QuestProps } from '../QuestGate';

/** Nearness to the route is judged from the ends of this many equal stretches. */
const STRETCHES = 12;

export function StopSearchDialog({ quest, open: { line }, onClose }: QuestProps & { onClose: () => void }) {
  const { quests } = useApp();
  const units = useUnits();
  const [outcome, setOutcome] = useState<AddOutcome>('added');
  const near = useMemo(() => pointsAlong(line, STRETCHES), [line]);
  const search = useTextSearch({ near });

  function add(result: SearchResult) {
    const place = measurePlace(result, line, quest.routeDistanceM);
    void quests.addStop(quest.id, place).then((next) => (next === 'added' ? onClose() : setOutcome(next)));
  }

  const renderRow = (result: SearchResult) => (
    <PlaceRow
      result={result}
      distance={formatOffRoute(line.locate(result).offM, units)}
      onPress={() => add(result)}
    />
  );

  return (
    <Dialog visible title="Search for a stop" onClose={onClose}>
      <SearchField search={search} label="Place name" placeholder="Town, place or map link" autoFocus />
      <SearchResults search={search} renderRow={renderRow} style={styles.list} />
      <AddRefusal outcome={outcome} onClose={onClose} />
    </Dialog>
  );
}

// A fixed height keeps the box still under the finger while the rows change.
const styles = StyleSheet.create({ list: { height: 280 } });

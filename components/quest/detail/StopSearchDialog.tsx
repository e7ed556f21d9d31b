import { useRef, useState } from 'react';
import { useApp } from '@/components/AppContext';
import { Dialog, FailureNotice, PlaceRow, SearchBox, Type, useUnits } from '@/components/ui';
import { measurePlace } from '@/lib/discovery/measurePlace';
import { formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';
import type { SearchResult } from '@/lib/places/types';
import type { QuestProps } from '../QuestGate';

const MOST_RESULTS = 5;

type Search =
  | { kind: 'idle' | 'waiting' }
  | { kind: 'failed'; failure: FailureKind }
  | { kind: 'answered'; results: SearchResult[] };

export function StopSearchDialog({ quest, open: { line }, onClose }: QuestProps & { onClose: () => void }) {
  const { places, quests } = useApp();
  const units = useUnits();
  const [text, setText] = useState('');
  const [search, setSearch] = useState<Search>({ kind: 'idle' });
  const latest = useRef(0);

  const nearestToRoute = (results: SearchResult[]) =>
    [...results].sort((a, b) => line.locate(a).offM - line.locate(b).offM).slice(0, MOST_RESULTS);

  async function submit() {
    if (!text.trim()) return;
    const request = ++latest.current;
    setSearch({ kind: 'waiting' });
    const outcome = await places.search(text.trim(), line.pointAt(line.lengthM / 2)).then(
      (results): Search => ({ kind: 'answered', results: nearestToRoute(results) }),
      (error: unknown): Search => ({ kind: 'failed', failure: failureKindOf(error) }),
    );
    if (request === latest.current) setSearch(outcome);
  }

  function add(result: SearchResult) {
    const place = measurePlace(result, line, quest.routeDistanceM);
    if (!quest.stops.some((stop) => stop.place.id === place.id)) void quests.toggleStop(quest.id, place);
    onClose();
  }

  return (
    <Dialog
      visible
      title="Search for a stop"
      action={{
        label: 'Search',
        onPress: () => void submit(),
        busy: search.kind === 'waiting',
        disabled: !text.trim(),
      }}
      onClose={onClose}
    >
      <SearchBox
        label="Place name"
        value={text}
        autoFocus
        onChangeText={setText}
        onSubmit={() => void submit()}
      />
      {search.kind === 'failed' && (
        <FailureNotice compact kind={search.failure} onRetry={() => void submit()} />
      )}
      {search.kind === 'answered' && search.results.length === 0 && (
        <Type variant="aside" color="inkSoft" role="alert">
          No matches found. Check the spelling, or add the state.
        </Type>
      )}
      {search.kind === 'answered' &&
        search.results.map((result) => (
          <PlaceRow
            key={result.id}
            name={result.name}
            category={result.category}
            distance={formatOffRoute(line.locate(result).offM, units)}
            detail={joinFacts(result.kind, result.state)}
            onPress={() => add(result)}
          />
        ))}
    </Dialog>
  );
}

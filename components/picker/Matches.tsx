import { useStore } from 'zustand';

import { DataCredit, FailureNotice, Notice, Placeholder, useUnits, type IconName } from '@/components/ui';
import { joinFacts } from '@/lib/format/text';
import { formatWholeDistance } from '@/lib/format/units';
import { distanceM, type LatLon } from '@/lib/geo/point';
import { MIN_SEARCH_LENGTH, type Picker } from '@/lib/picker/picker';
import type { SearchResult, Spot } from '@/lib/places/types';

import { PickerRow } from './PickerRow';

interface MatchesProps {
  picker: Picker;
  near?: LatLon;
  onChoose: (spot: Spot) => void;
}

export function Matches({ picker, near, onChoose }: MatchesProps) {
  const units = useUnits();
  const { text, point, problem, recents, towns, results, isSearching, failure } = useStore(picker.store);
  const search = () => void picker.submit();
  const distanceTo = (place: LatLon) => near && formatWholeDistance(distanceM(near, place), units);

  function rowsFor(places: SearchResult[], icon: IconName) {
    return places.map((place) => {
      const { id, name, kind, state, lat, lon } = place;
      const choose = () => {
        void picker.remember(place);
        onChoose({ lat, lon, label: name });
      };
      return (
        <PickerRow
          key={id}
          icon={icon}
          name={name}
          detail={joinFacts(kind, state)}
          distance={distanceTo(place)}
          onPress={choose}
        />
      );
    });
  }

  if (problem) return null;
  if (point) {
    const label = `${point.lat.toFixed(4)}, ${point.lon.toFixed(4)}`;
    return (
      <PickerRow
        icon="locate-outline"
        name={label}
        detail="Coordinates"
        distance={distanceTo(point)}
        onPress={() => onChoose({ ...point, label })}
      />
    );
  }
  if (results && results.length > 0) {
    return (
      <>
        <DataCredit shown={results} />
        {rowsFor(results, 'location-outline')}
      </>
    );
  }

  const hasSuggestions = recents.length + towns.length > 0;
  const canSearch = text.trim().length >= MIN_SEARCH_LENGTH && !isSearching && !failure && !results;
  return (
    <>
      {failure && <FailureNotice kind={failure} onRetry={search} compact={hasSuggestions} />}
      {rowsFor(recents, 'time-outline')}
      {rowsFor(towns, 'business-outline')}
      {canSearch && (
        <PickerRow icon="search-outline" name={`Search for “${text.trim()}”`} isAccented onPress={search} />
      )}
      {isSearching && !hasSuggestions && <Placeholder label="Searching for places" height={64} />}
      {results && !hasSuggestions && (
        <Notice
          icon="search-outline"
          title="No matches found"
          message="Check the spelling, or add the state."
        />
      )}
    </>
  );
}

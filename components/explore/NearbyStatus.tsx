import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { FailureNotice, Notice, Placeholder, useUnits } from '@/components/ui';
import { RANGES } from '@/lib/discovery/types';
import { formatRange } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';

import { useAges } from './useAges';

/** Why the list is empty or incomplete, and the way on. */
export function NearbyStatus({ isEmpty }: { isEmpty: boolean }) {
  const units = useUnits();
  const { explore } = useApp();
  const describeAge = useAges();
  const { progress, places, rangeMiles } = useStore(explore.store);
  const { failure, isRunning, oldestAnswerAt } = progress;

  if (failure) {
    const held =
      isEmpty || oldestAnswerAt === null
        ? undefined
        : `These places were found ${describeAge(oldestAnswerAt)}. There may be more.`;
    return (
      <FailureNotice kind={failure} compact={!isEmpty} message={held} onRetry={() => void explore.retry()} />
    );
  }
  if (!isEmpty) return null;
  if (isRunning) return <Placeholder label="Loading places" />;
  if (places.length > 0) {
    return (
      <Notice
        title="Nothing nearby in these categories"
        action={{ label: 'Show all categories', onPress: () => explore.setCategories(CATEGORIES) }}
      />
    );
  }
  const wider = RANGES.find((range) => range > rangeMiles);
  return (
    <Notice
      title={`No outdoor places within ${formatRange(rangeMiles, units)}`}
      message="Move the map, or search for another place."
      action={
        wider && {
          label: `Widen to ${formatRange(wider, units)}`,
          onPress: () => void explore.setRange(wider),
        }
      }
    />
  );
}

import { useApp } from '@/components/AppContext';
import { Notice, useUnits } from '@/components/ui';
import { formatMinutes } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { quickerOrder } from '@/lib/itinerary/order';

import type { QuestProps } from '../QuestGate';
import { useDriveQuery } from '../useItinerary';

/** Says so when another order of the stops is quicker, and takes it in one tap. */
export function DoublingBack({ quest, open }: QuestProps) {
  const units = useUnits();
  const { quests } = useApp();
  const { stops } = quest;
  const marks = stops.map(({ id, outcome }) => outcome && id).join();
  // No stay changes the best order, so none starts the search again.
  const driven = { ...quest, stops: stops.map((stop) => ({ ...stop, stayS: 0 })) };
  const { data: quicker, isFetching } = useDriveQuery(
    { quest: driven, open },
    ['quicker', marks],
    quickerOrder,
  );
  if (!quicker) return null;

  function apply() {
    if (!quicker || isFetching) return;
    const byId = new Map(stops.map((stop) => [stop.id, stop]));
    void quests.setStops(
      quest.id,
      quicker.stops.flatMap(({ id }) => byId.get(id) ?? []),
      'Reordered the stops',
    );
  }

  const distance = quicker.savedM > 0 ? ` and ${formatWholeDistance(quicker.savedM, units)}` : '';
  return (
    <Notice
      compact
      kind="caution"
      icon="swap-vertical"
      title="This order doubles back"
      message={`Another saves ${formatMinutes(quicker.savedS)}${distance}.`}
      action={{ label: 'Reorder', onPress: apply }}
    />
  );
}

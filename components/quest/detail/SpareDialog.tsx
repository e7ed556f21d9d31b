import { useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { afterPaint, CategoryTile, Dialog, Stepper, themedStyles, Type, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { NO_FILTER } from '@/lib/discovery/filter';
import { formatMarker } from '@/lib/format/route';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDriveTime, formatMinutes } from '@/lib/format/time';
import { fillSpareTime, MAX_SPARE_S } from '@/lib/itinerary/spare';
import { stayOf } from '@/lib/itinerary/stays';
import { findStopAt } from '@/lib/quest/stops';
import { MAX_STOPS } from '@/lib/quest/types';

import type { QuestProps } from '../QuestGate';
import { useDriveQuery } from '../useItinerary';
import { PreviewList, PreviewRow } from './PreviewList';
import { describeSpare, isOver, SpareMeter } from './SpareMeter';
import { describeStay } from './wording';

const STEPS_S = [0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 16, 20, 24, 36]
  .map((hours) => hours * 3600)
  .concat(MAX_SPARE_S);
const USUAL_S = 3 * 3600;

interface SpareDialogProps extends QuestProps {
  /** No place before this point of the route is offered. */
  fromM: number;
  onClose: () => void;
}

/** Shows the stops that would fit some spare time, and adds them if asked. */
export function SpareDialog({ quest, open, fromM, onClose }: SpareDialogProps) {
  const styles = useStyles();
  const units = useUnits();
  const { quests, questSearch } = useApp();
  const [spareS, setSpareS] = useState(quest.spareS ?? USUAL_S);
  const answer = useDriveQuery({ quest, open }, ['spare', spareS, fromM], async (plan) => {
    const places = await questSearch.candidates({
      ...NO_FILTER,
      stretch: fromM > 0 ? [fromM, quest.routeDistanceM] : null,
    });
    const { stops, added, itinerary } = await fillSpareTime(plan, {
      spareS,
      places,
      room: MAX_STOPS - plan.stops.length,
      createStop: quests.createStop,
    });
    return { stops, added, spareS, usedS: itinerary.extraS, stayS: itinerary.stayS };
  });
  const { data: preview, isFetching } = answer;
  const count = preview?.added.length ?? 0;

  function keep(seconds: number | undefined) {
    void quests.update(quest.id, { spareS: seconds });
    onClose();
  }

  function apply() {
    if (!preview) return;
    const stops = preview.stops.map((stop) => findStopAt(quest.stops, stop.place.id) ?? stop);
    // Every screen of the Quest follows its stops, so the dialog closes first.
    if (count > 0) afterPaint(() => void quests.setStops(quest.id, stops, `Added ${countOf(count, 'stop')}`));
    haptics.success();
    keep(spareS);
  }

  const meter = preview ?? { usedS: 0, stayS: 0, spareS };
  return (
    <Dialog
      visible
      title="Spare time"
      action={{
        label: count > 0 ? `Add ${countOf(count, 'stop')}` : 'Keep this time',
        disabled: isFetching || !preview,
        onPress: apply,
      }}
      secondaryAction={quest.spareS ? { label: 'Stop counting', onPress: () => keep(undefined) } : undefined}
      onClose={onClose}
    >
      <Stepper
        label="Time for stops"
        steps={STEPS_S}
        value={spareS}
        format={formatMinutes}
        onChange={setSpareS}
      />
      <View accessible aria-live="polite" style={styles.meter}>
        <View style={styles.figures}>
          <Type variant="rowHead">{describeSpare(meter)}</Type>
          <Type variant="caption" color="inkSoft">
            {joinFacts(
              `${formatDriveTime(meter.usedS - meter.stayS)} driving`,
              `${formatDriveTime(meter.stayS)} stays`,
            )}
          </Type>
        </View>
        <SpareMeter {...meter} />
      </View>
      <PreviewList label="Stops to add" answer={answer}>
        {preview?.added.map((stop) => (
          <PreviewRow
            key={stop.place.id}
            tile={stop.place.category && <CategoryTile category={stop.place.category} size={32} />}
            title={stop.place.name}
            detail={joinFacts(
              stop.place.kind,
              formatMarker(stop.place.alongRouteM, quest.routeDistanceM, units),
              describeStay(stayOf(stop)),
            )}
          />
        ))}
        {count === 0 && (
          <Type variant="aside" color="inkSoft">
            {isOver(meter)
              ? 'Your stops already take more than this. Allow more time, or shorten a stay.'
              : 'Nothing more fits. Allow more time, or look farther from the route under Add stops.'}
          </Type>
        )}
      </PreviewList>
    </Dialog>
  );
}

const useStyles = themedStyles(({ space }) => ({
  meter: { gap: space.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
}));

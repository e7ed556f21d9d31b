import { range } from 'd3-array';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { Dialog, IconTile, Stepper, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { formatDrive } from '@/lib/format/drive';
import { countOf, isolate, joinFacts } from '@/lib/format/text';
import { formatMinutes } from '@/lib/format/time';
import { daysOf } from '@/lib/itinerary/days';
import { planItinerary } from '@/lib/itinerary/itinerary';
import { proposeOvernights } from '@/lib/itinerary/overnights';
import type { Overnight } from '@/lib/itinerary/types';
import { totalsOf } from '@/lib/quest/drivePlan';

import type { QuestProps } from '../QuestGate';
import { useDriveQuery } from '../useItinerary';
import { PreviewList, PreviewRow } from './PreviewList';

const HOUR_S = 3600;
const STEPS_S = range(2, 15).map((hours) => hours * HOUR_S);
const USUAL_DAY_S = 6 * HOUR_S;

export function DaysDialog({ quest, open, onClose }: QuestProps & { onClose: () => void }) {
  const units = useUnits();
  const { quests } = useApp();
  const isSplit = Boolean(quest.overnights?.length);
  // Whoever asks for days wants at least two.
  const shareS = totalsOf(quest).durationS / (isSplit ? quest.overnights!.length + 1 : 2);
  const [dayS, setDayS] = useState(
    Math.min(isSplit ? Infinity : USUAL_DAY_S, STEPS_S.find((step) => step >= shareS) ?? STEPS_S.at(-1)!),
  );
  const answer = useDriveQuery({ quest, open }, ['days', dayS], async (plan) => {
    const overnights = await proposeOvernights(plan, dayS);
    return { overnights, days: daysOf((await planItinerary({ ...plan, overnights })).legs, quest.startDate) };
  });
  const { data: preview, isFetching } = answer;

  function keep(overnights: Overnight[] | undefined) {
    void quests.update(quest.id, { overnights });
    haptics.success();
    onClose();
  }

  return (
    <Dialog
      visible
      title="Split into days"
      action={{
        label:
          preview?.days.length === 1
            ? 'Drive it in one day'
            : `Plan ${preview ? countOf(preview.days.length, 'day') : 'days'}`,
        disabled: isFetching || !preview,
        onPress: () => keep(preview?.overnights),
      }}
      secondaryAction={isSplit ? { label: 'Join the days', onPress: () => keep(undefined) } : undefined}
      onClose={onClose}
    >
      <Stepper label="Driving a day" steps={STEPS_S} value={dayS} format={formatMinutes} onChange={setDayS} />
      <PreviewList label="Days" answer={answer}>
        {preview?.days.map(({ index, distanceM, driveS, stayS }) => (
          <PreviewRow
            key={index}
            tile={<IconTile icon={preview.overnights[index] ? 'moon-outline' : 'flag-outline'} size={32} />}
            title={`Day ${index + 1} to ${isolate((preview.overnights[index] ?? quest.destination).label)}`}
            detail={joinFacts(
              formatDrive({ distanceM, durationS: driveS }, units),
              stayS > 0 && `${formatMinutes(stayS)} at stops`,
            )}
          />
        ))}
      </PreviewList>
    </Dialog>
  );
}

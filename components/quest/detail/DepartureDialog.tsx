import { useQuery } from '@tanstack/react-query';
import { range } from 'd3-array';
import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { DateDialog } from '@/components/planner/DateDialog';
import { useToday } from '@/components/planner/useToday';
import { ActionButton, Dialog, Notice, Stepper } from '@/components/ui';
import { formatClock, formatLocalDay } from '@/lib/format/drive';
import { monthOf } from '@/lib/format/time';
import { describeClosure } from '@/lib/planner/routeWarnings';

import type { QuestProps } from '../QuestGate';

const MINUTES = range(0, 24 * 60, 30);
const USUAL_MINUTE = 8 * 60;

export function DepartureDialog({ quest, open, onClose }: QuestProps & { onClose: () => void }) {
  const { quests, roads } = useApp();
  const today = useToday();
  const [minute, setMinute] = useState(quest.departureMinute ?? USUAL_MINUTE);
  const [day, setDay] = useState(quest.startDate);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const month = monthOf(day);
  // The route was chosen for another day, and stays as it is.
  const { data: scenery } = useQuery({
    queryKey: ['closures', quest.id, quest.routeDistanceM, month],
    queryFn: ({ signal }) => roads.describe(open.routes[quest.routeIndex]!.geometry, { month, signal }),
  });
  const dayName = formatLocalDay(Date.parse(day));

  function keep(departureMinute: number | undefined) {
    void quests.update(quest.id, { departureMinute, startDate: day });
    onClose();
  }

  return (
    <Dialog
      visible
      title="Departure time"
      message={`Stops then show local arrival times${quest.overnights?.length ? '. Every day starts at this time' : ''}.`}
      action={{ label: 'Show times', onPress: () => keep(minute) }}
      secondaryAction={
        quest.departureMinute === undefined
          ? undefined
          : { label: 'Hide times', onPress: () => keep(undefined) }
      }
      onClose={onClose}
    >
      <Stepper
        label="Leave at"
        words={['Earlier', 'Later']}
        steps={MINUTES}
        value={minute}
        format={(value) => formatClock(value * 60_000)}
        onChange={setMinute}
      />
      <ActionButton
        kind="outlined"
        icon="calendar-outline"
        label={dayName}
        aria-label={`Start date: ${dayName}`}
        onPress={() => setIsChoosingDay(true)}
      />
      {scenery?.closures.map((road) => (
        <Notice
          key={road.name}
          compact
          kind="caution"
          title={describeClosure(road)}
          message="This route uses it."
        />
      ))}
      {isChoosingDay && (
        <DateDialog value={day} today={today} onChange={setDay} onClose={() => setIsChoosingDay(false)} />
      )}
    </Dialog>
  );
}

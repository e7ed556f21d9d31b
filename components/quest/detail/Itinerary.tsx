import { useState } from 'react';
import { View } from 'react-native';

import { themedStyles, useAfterPaint, useUnits } from '@/components/ui';
import { DESTINATION, dayRun } from '@/lib/directions/run';
import { formatClock, formatLocalDay } from '@/lib/format/drive';
import { joinFacts } from '@/lib/format/text';
import { stopsByDay, type Day } from '@/lib/itinerary/days';

import { DayHeading } from './DayHeading';
import { DayStops, type StopListProps } from './DayStops';
import { EndRow, TimelineButton } from './Timeline';
import { describeAhead } from './wording';

/** Up to this many days, those to come are all unfolded at first. */
const SHORT_TRIP_DAYS = 3;

interface ItineraryProps extends StopListProps {
  days: readonly Day[];
  /** The day being driven, or next to be. */
  today: number;
  /** Stops that are behind the phone, and so no part of what is left of the day. */
  passedIds: readonly string[];
  onSetDeparture: () => void;
  onChangeNight: (night: number) => void;
}

/** The drive from top to bottom. Once it is split, its days fold. */
export function Itinerary({
  days: latest,
  today,
  passedIds,
  onSetDeparture,
  onChangeNight,
  ...list
}: ItineraryProps) {
  const styles = useStyles();
  const units = useUnits();
  const { quest, nav, ahead } = list;
  const { start, destination, overnights = [] } = quest;
  const [toggled, setToggled] = useState<Record<number, boolean>>({});
  // One day's stops can fill the screen, so the days after today are drawn a frame later.
  const drawnDays = useAfterPaint(Infinity, 1);
  const isSplit = overnights.length > 0;
  const isShort = overnights.length < SHORT_TRIP_DAYS;
  const canChange = quest.status !== 'completed';
  // For a moment after a split, the legs are still those of the days before it.
  const days = latest.length === overnights.length + 1 ? latest : [];

  function describeEnd(name: string, day: Day | undefined) {
    const { to, times } = day?.legs.at(-1) ?? {};
    const aheadM = ahead?.get(to?.id ?? '') ?? -1;
    return joinFacts(
      name,
      aheadM >= 0 && describeAhead(aheadM, units),
      times && `arrive ${formatClock(times.arrival, day?.start)}`,
    );
  }

  return (
    <View style={styles.days}>
      {stopsByDay(quest.stops, overnights, days)
        .slice(0, today + drawnDays)
        .map((stops, index) => {
          const [day, night] = [days[index], overnights[index]];
          const from = overnights[index - 1] ?? start;
          const isOpen =
            !isSplit || (toggled[index] ?? (index === today || (isShort && (index > today || !canChange))));
          const departure = day?.legs[0]?.times?.departure;
          const run = dayRun(
            quest,
            stops.filter(({ id }) => !passedIds.includes(id)),
            index,
          );
          const runLabel = `Navigate ${!isSplit ? 'all' : index === today ? 'today' : `day ${index + 1}`}`;
          return (
            <View key={index} style={styles.day}>
              {isSplit && (
                <DayHeading
                  index={index}
                  day={day}
                  from={from.label}
                  to={(night ?? destination).label}
                  stopCount={stops.length}
                  isOpen={isOpen}
                  onToggle={() => setToggled({ ...toggled, [index]: !isOpen })}
                />
              )}
              {isOpen && (
                <View>
                  <EndRow
                    mark={index === 0 ? 'A' : 'night'}
                    name={from.label}
                    detail={
                      departure === undefined
                        ? 'Start'
                        : joinFacts(`Leave ${formatClock(departure)}`, !isSplit && formatLocalDay(departure))
                    }
                  >
                    {canChange && (
                      <TimelineButton
                        icon="time-outline"
                        label="Time"
                        aria-label="Departure time"
                        onPress={onSetDeparture}
                      />
                    )}
                    {canChange && (isSplit || run.length > 1) && (
                      <TimelineButton
                        icon="navigate"
                        label={runLabel}
                        aria-label={runLabel}
                        busy={nav.isBusy(run)}
                        onPress={() => nav.open(run)}
                      />
                    )}
                  </EndRow>
                  <DayStops {...list} stops={stops} day={day} />
                  {night ? (
                    <EndRow mark="night" name={night.label} detail={describeEnd('Overnight', day)}>
                      {canChange && (
                        <TimelineButton
                          icon="swap-horizontal"
                          label="Change"
                          aria-label={`Change the night in ${night.label}`}
                          onPress={() => onChangeNight(index)}
                        />
                      )}
                    </EndRow>
                  ) : (
                    <EndRow mark="B" name={destination.label} detail={describeEnd('Destination', day)}>
                      {canChange && (
                        <TimelineButton
                          icon="navigate-outline"
                          label="Navigate"
                          aria-label={`Navigate to ${destination.label}`}
                          busy={nav.isBusy([DESTINATION])}
                          onPress={() => nav.open([DESTINATION])}
                        />
                      )}
                    </EndRow>
                  )}
                </View>
              )}
            </View>
          );
        })}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  days: { gap: space.sm },
  day: { gap: space.xs },
}));

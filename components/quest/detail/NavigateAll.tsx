import { useState } from 'react';
import { useApp } from '@/components/AppContext';
import { ActionButton, Dialog, Pill } from '@/components/ui';
import { remainingLegs } from '@/lib/directions/links';
import type { Quest } from '@/lib/quest/types';

interface NavigateAllProps {
  quest: Quest;
  onHandOff: (opening: Promise<boolean>) => void;
}

export function NavigateAll({ quest, onHandOff }: NavigateAllProps) {
  const { directions } = useApp();
  const [isChoosing, setIsChoosing] = useState(false);
  const targets = quest.stops.map(({ access, place, outcome }) => ({
    ...(access ?? place),
    label: place.name,
    visited: outcome !== null,
  }));
  const legs = remainingLegs(targets, quest.destination);
  const drive = (leg: (typeof legs)[number]) => {
    setIsChoosing(false);
    onHandOff(directions.openLeg(leg));
  };
  return (
    <>
      <Pill
        kind="action"
        icon="navigate-outline"
        label="Navigate all"
        onPress={() => (legs.length > 1 ? setIsChoosing(true) : drive(legs.flat()))}
      />
      <Dialog
        visible={isChoosing}
        title="Navigate in legs"
        message="Maps apps take only a few stops at a time. Open each leg when you reach it."
        onClose={() => setIsChoosing(false)}
      >
        {legs.map((leg, index) => (
          <ActionButton
            key={index}
            kind={index === 0 ? 'solid' : 'outlined'}
            label={`Leg ${index + 1} · to ${leg.at(-1)?.label}`}
            onPress={() => drive(leg)}
          />
        ))}
      </Dialog>
    </>
  );
}

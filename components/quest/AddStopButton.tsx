import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';
import { ActionButton, Dialog, RowButton, themedStyles } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import type { MeasuredPlace } from '@/lib/discovery/types';
import type { SearchResult } from '@/lib/places/types';
import { selectActive, selectQuest } from '@/lib/quest/quests';
import type { AddOutcome } from '@/lib/quest/stopActions';
import { findStopAt } from '@/lib/quest/stops';
import { MAX_STOPS } from '@/lib/quest/types';

const REFUSALS = {
  full: `A Quest holds up to ${MAX_STOPS} stops. Remove one to add another.`,
  closed: 'This Quest is completed or deleted.',
  noRoute: 'The Quest’s route could not be read. Open the Quest, then try again.',
};

/** Says why a place was not added. Draws nothing when it was. */
export function AddRefusal({ outcome, onClose }: { outcome: AddOutcome; onClose: () => void }) {
  if (outcome === 'added') return null;
  return <Dialog visible title="Not added" message={REFUSALS[outcome]} cancelLabel="OK" onClose={onClose} />;
}

interface AddStopButtonProps {
  /** The Quest whose route `place` is measured against. Without it, the active Quest, and the place is measured. */
  questId?: string;
  place: MeasuredPlace | SearchResult;
  /** An icon over one word. */
  compact?: boolean;
  /** Small in a row, regular on the place's own page. */
  size?: 'small' | 'regular';
  /** The screen's main button, which takes its share of the bar. */
  isMain?: boolean;
}

/** Adds the place or removes its stop, so its screen needs `StopUndo`. Hidden without a Quest that can change. */
export function AddStopButton({
  questId,
  place,
  compact = false,
  size = 'small',
  isMain,
}: AddStopButtonProps) {
  const styles = useStyles();
  const { quests } = useApp();
  const [outcome, setOutcome] = useState<AddOutcome>('added');
  const { id, stopId } = useStore(
    quests.store,
    useShallow((state) => {
      const quest = questId === undefined ? selectActive(state) : selectQuest(questId)(state);
      if (!quest || quest.status === 'completed') return {};
      return { id: quest.id, stopId: findStopAt(quest.stops, place.id)?.id };
    }),
  );
  if (id === undefined) return null;

  const toggle = () => {
    haptics.tap();
    if (stopId) return void quests.removeStop(id, stopId);
    const isMeasured = questId !== undefined && 'alongRouteM' in place;
    void (isMeasured ? quests.addStop(id, place) : quests.measureAndAddStop(id, place)).then(setOutcome);
  };
  const verb = stopId ? 'Added' : 'Add';
  const where = questId === undefined ? ' to Quest' : '';
  const spokenLabel = `${verb} ${place.name}${where}`;
  const icon = stopId ? 'checkmark' : 'add';
  const isInRow = size === 'small';
  const tint = stopId !== undefined && styles.added;
  const kind = stopId ? 'plain' : 'outlined';

  return (
    <>
      {compact ? (
        <RowButton
          icon={stopId ? 'checkmark-circle' : 'add-circle-outline'}
          label={verb}
          aria-label={spokenLabel}
          style={tint}
          onPress={toggle}
        />
      ) : (
        <ActionButton
          kind={isMain && !stopId ? 'solid' : kind}
          size={size}
          icon={stopId || !isInRow ? icon : undefined}
          label={stopId ? verb : verb + where}
          aria-label={isInRow ? spokenLabel : undefined}
          onPress={toggle}
          style={[isInRow && styles.inRow, isMain && styles.main, tint]}
        />
      )}
      <AddRefusal outcome={outcome} onClose={() => setOutcome('added')} />
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  // One width for both labels, so that adding a stop never rewraps the row.
  inRow: { minWidth: 82, paddingHorizontal: space.xs, gap: space.xxs },
  main: { flexGrow: 1, flexBasis: 112 },
  added: { backgroundColor: colors.clayWash },
}));

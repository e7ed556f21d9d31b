import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { HikeHereButton } from '@/components/hike/HikeHereButton';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import {
  ActionButton,
  Dialog,
  SegmentPicker,
  Stepper,
  TextField,
  themedStyles,
  Type,
  useStableCallback,
  useUnits,
} from '@/components/ui';
import { formatMarker, formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { formatMinutes } from '@/lib/format/time';
import { stayOf } from '@/lib/itinerary/stays';
import { otherPass } from '@/lib/quest/passes';
import { MAX_STOP_NOTE, type Stop } from '@/lib/quest/types';

import type { QuestProps } from '../QuestGate';

const STAYS_S = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720].map(
  (minutes) => minutes * 60,
);
const OUTCOMES: { value: Stop['outcome']; label: string }[] = [
  { value: null, label: 'Planned' },
  { value: 'visited', label: 'Visited' },
  { value: 'skipped', label: 'Skipped' },
];

/** A stop's stay, note and outcome. Each change is kept as it is made. */
export function StopDialog({ quest, open, stop, onClose }: QuestProps & { stop: Stop; onClose: () => void }) {
  const styles = useStyles();
  const units = useUnits();
  const { quests } = useApp();
  const [note, setNote] = useState(stop.note ?? '');
  const { place } = stop;
  const pass = otherPass(open.line, place);
  const change = (patch: Partial<Stop>) => void quests.changeStop(quest.id, stop.id, patch);

  const keepNote = useStableCallback(() => {
    if (note.trim() !== (stop.note ?? '')) change({ note: note.trim() || undefined });
  });
  // The browser's Back takes the dialog away without closing it.
  useEffect(() => keepNote, [keepNote]);

  function close(then?: () => unknown) {
    keepNote();
    onClose();
    then?.();
  }

  const small = { size: 'small', kind: 'outlined', style: styles.button } as const;
  return (
    <Dialog visible title={place.name} cancelLabel="Done" onClose={() => close()}>
      <Type variant="aside" color="inkSoft" style={styles.facts}>
        {joinFacts(
          place.kind,
          formatMarker(place.alongRouteM, quest.routeDistanceM, units),
          formatOffRoute(place.offRouteM, units),
        )}
      </Type>
      <Stepper
        label="Stay"
        words={['Shorter', 'Longer']}
        steps={STAYS_S}
        value={stayOf(stop)}
        format={formatMinutes}
        onChange={(stayS) => change({ stayS })}
      />
      <TextField
        label="Note"
        placeholder="What to bring, where to park"
        multiline
        maxLength={MAX_STOP_NOTE}
        hint={note.length > 0.8 * MAX_STOP_NOTE ? `${note.length} of ${MAX_STOP_NOTE}` : undefined}
        value={note}
        onChangeText={setNote}
        onBlur={keepNote}
      />
      <SegmentPicker
        label="Visited or skipped"
        options={OUTCOMES}
        value={stop.outcome}
        onChange={(outcome) => change({ outcome })}
      />
      <View style={styles.buttons}>
        <ActionButton
          {...small}
          icon="information-circle-outline"
          label="Details"
          onPress={() => close(() => openPlaceDetail({ place, questId: quest.id }))}
        />
        <HikeHereButton {...small} questId={quest.id} name={place.name} onLeave={() => close()} />
        {pass && (
          <ActionButton
            {...small}
            icon="swap-vertical"
            label={`Stop on the way ${pass.way}`}
            onPress={() => close(() => quests.switchPass(quest.id, stop.id))}
          />
        )}
        <ActionButton
          {...small}
          icon="trash-outline"
          label="Remove"
          onPress={() => close(() => quests.removeStop(quest.id, stop.id))}
        />
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(({ space }) => ({
  facts: { marginTop: -space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
}));

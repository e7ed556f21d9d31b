import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { MapButton } from '@/components/map/MapButton';
import { Dialog, Outcome, useUnits } from '@/components/ui';
import { shareFile } from '@/lib/device/shareFile';
import { shareText } from '@/lib/device/shareText';
import type { Day } from '@/lib/itinerary/days';
import { gpxFile } from '@/lib/sharing/gpx';
import { questToGpx } from '@/lib/sharing/questGpx';
import { questToText } from '@/lib/sharing/questText';

import type { QuestProps } from '../QuestGate';

/** A map button that sends the Quest as a message or as a GPX file. */
export function ShareQuest({ quest, open, days }: QuestProps & { days?: readonly Day[] }) {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const route = open.routes[quest.routeIndex]!;
  // The dialog stays up meanwhile: iOS cannot present a share sheet while a modal is closing.
  const { mutate, reset, data, isError } = useMutation({
    async mutationFn(form: 'text' | 'gpx') {
      if (form === 'text') return shareText(questToText(quest, route, units, days));
      await shareFile(gpxFile(quest.name, questToGpx(quest, route)));
      return 'shown';
    },
    onSuccess: (outcome) => outcome === 'shown' && setIsOpen(false),
  });

  function show() {
    reset();
    setIsOpen(true);
  }

  return (
    <>
      <MapButton icon="share-outline" label="Share" onPress={show} />
      <Dialog
        visible={isOpen}
        title="Share this Quest"
        message="The itinerary is a message with your stops, notes and map links. The GPX file also has the whole route, for this app or another."
        action={{ label: 'Share itinerary', onPress: () => mutate('text') }}
        secondaryAction={{ label: 'Share GPX file', onPress: () => mutate('gpx') }}
        cancelLabel="Close"
        onClose={() => setIsOpen(false)}
      >
        {data === 'copied' && <Outcome message="Itinerary copied. Paste it into a message." />}
        {(isError || data === 'failed') && <Outcome isFailure message="It could not be shared. Try again." />}
      </Dialog>
    </>
  );
}

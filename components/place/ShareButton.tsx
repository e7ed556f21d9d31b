import { useState } from 'react';
import { MapButton } from '@/components/map/MapButton';
import { Dialog } from '@/components/ui';
import { shareText } from '@/lib/device/shareText';
import { shareLink } from '@/lib/directions/links';
import type { Target } from '@/lib/places/target';
import type { AccessPoint } from '@/lib/places/types';

import { ACCESS_KINDS } from './describePlace';

const OUTCOMES = {
  copied: { title: 'Link copied', message: 'Paste it into a message to share this place.' },
  failed: { title: 'This place was not shared', message: 'Its coordinates are listed with its details.' },
};

interface ShareButtonProps {
  place: { name: string };
  /** The link leads where Directions do, and the message names the parking if that is where. */
  target: Target;
  access: AccessPoint | null | undefined;
}

export function ShareButton({ place, target, access }: ShareButtonProps) {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES | null>(null);

  async function share() {
    const parking = access && (access.name ?? ACCESS_KINDS[access.kind]);
    const result = await shareText([place.name, parking, shareLink(target)].filter(Boolean).join('\n'));
    if (result !== 'shown') setOutcome(result);
  }

  return (
    <>
      <MapButton icon="share-outline" label="Share" onPress={() => void share()} />
      {outcome && (
        <Dialog visible {...OUTCOMES[outcome]} cancelLabel="Close" onClose={() => setOutcome(null)} />
      )}
    </>
  );
}

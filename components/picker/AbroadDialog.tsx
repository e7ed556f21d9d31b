import { router } from 'expo-router';

import { Dialog } from '@/components/ui';
import type { SearchResult } from '@/lib/places/types';

interface AbroadDialogProps {
  place: SearchResult;
  onUse: () => void;
  onClose: () => void;
}

/** For a place that the atlas does not cover, while no route server is set. */
export function AbroadDialog({ place, onUse, onClose }: AbroadDialogProps) {
  const hasRoads = place.country === 'Canada';
  const use = { label: 'Use it anyway', onPress: onUse };
  const setUp = {
    label: 'Set up a server',
    onPress() {
      onClose();
      router.push('/map-data');
    },
  };
  return (
    <Dialog
      visible
      title="This place is outside the US"
      message={
        hasRoads
          ? 'The built-in atlas has Canada’s main highways, but lists outdoor places only in the US.'
          : 'The built-in atlas covers the US and Canada’s main highways. Drives beyond them need a route server.'
      }
      action={hasRoads ? use : setUp}
      secondaryAction={hasRoads ? setUp : use}
      cancelLabel="Choose another place"
      onClose={onClose}
    />
  );
}

import { Notice } from '@/components/ui';

import { LOCKED_FEATURES, openUpgrade, type LockedFeature } from './lockedFeatures';

export function LockedNotice({ feature, label = 'Upgrade' }: { feature: LockedFeature; label?: string }) {
  return (
    <Notice
      kind="locked"
      {...LOCKED_FEATURES[feature]}
      action={{ label, onPress: () => openUpgrade(feature) }}
    />
  );
}

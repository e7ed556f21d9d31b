import { Notice } from '@/components/ui';

import { LOCKED_FEATURES, openUpgrade, type LockedFeature } from './lockedFeatures';

export function LockedNotice({ feature }: { feature: LockedFeature }) {
  return (
    <Notice
      kind="locked"
      {...LOCKED_FEATURES[feature]}
      action={{ label: 'Upgrade', onPress: () => openUpgrade(feature) }}
    />
  );
}

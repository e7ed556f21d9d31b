import { router } from 'expo-router';

import { Notice } from '@/components/ui';

export function HikesLocked() {
  return (
    <Notice
      kind="locked"
      title="Record hikes with the full version"
      message="Track your route, distance and climb, keep a Hike History and share Hike Cards."
      action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
    />
  );
}

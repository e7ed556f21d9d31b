import { router } from 'expo-router';

import { Notice, Screen } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen title="Off the map" back>
      <Notice
        title="There is nothing at this link"
        message="It may be old or mistyped."
        action={{ label: 'Plan a Quest', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

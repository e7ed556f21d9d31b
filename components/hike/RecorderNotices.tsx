import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice } from '@/components/ui';

const NOT_ALLOWED = {
  title: 'Allow location to record a hike',
  message: 'Your route and distance come from your precise location.',
};
const OBSTACLES = {
  declined: NOT_ALLOWED,
  denied: NOT_ALLOWED,
  off: { title: 'Location is turned off', message: 'Turn it on to record your route and distance.' },
  failed: { title: 'Recording did not start', message: 'Check that location is on, then try again.' },
};

export function RecorderNotices() {
  const { hikes, position } = useApp();
  const { recorder } = hikes;
  const { obstacle, hasUnsavedData, recording, plan } = useStore(recorder.store);
  return (
    <>
      {obstacle && (
        <Notice
          compact
          kind="permission"
          {...OBSTACLES[obstacle]}
          action={
            obstacle === 'declined'
              ? {
                  label: 'Allow location',
                  onPress: () => void (recording ? recorder.resume() : recorder.start()),
                }
              : { label: 'Open settings', onPress: () => void position.openSettings() }
          }
        />
      )}
      {plan && (
        <Notice
          compact
          icon="flag-outline"
          title={plan.title}
          message="This hike will be part of your Quest."
          action={{ label: 'Hike elsewhere', onPress: () => recorder.plan(null) }}
        />
      )}
      {recording?.wasInterrupted && (
        <Notice
          compact
          kind="caution"
          title="Your hike was interrupted"
          message="Its route is kept. Resume or finish it."
        />
      )}
      {hasUnsavedData && (
        <Notice
          compact
          kind="error"
          title="This hike is not saved yet"
          message="Keep the app open, free some storage, then save it."
        />
      )}
    </>
  );
}

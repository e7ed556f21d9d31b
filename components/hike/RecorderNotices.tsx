import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice } from '@/components/ui';

const OBSTACLES = {
  denied: {
    title: 'Allow location to record a hike',
    message: 'Your route and distance come from your precise location.',
  },
  off: { title: 'Location is turned off', message: 'Turn it on to record your route and distance.' },
  failed: { title: 'Recording did not start', message: 'Check that location is on, then try again.' },
};

export function RecorderNotices() {
  const { hikes, position } = useApp();
  const { obstacle, hasUnsavedData, recording } = useStore(hikes.recorder.store);
  return (
    <>
      {obstacle && (
        <Notice
          compact
          kind="permission"
          {...OBSTACLES[obstacle]}
          action={{ label: 'Open settings', onPress: () => void position.openSettings() }}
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

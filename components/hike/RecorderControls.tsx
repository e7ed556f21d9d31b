import { useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { ActionButton, themedStyles } from '@/components/ui';
import type { Hike } from '@/lib/hike/types';

import { FinishDialog } from './FinishDialog';

export function RecorderControls({ status }: { status: Hike['status'] | undefined }) {
  const styles = useStyles();
  const { recorder } = useApp().hikes;
  const [isBusy, setIsBusy] = useState(false);
  const [finishing, setFinishing] = useState<{ wasRecording: boolean } | null>(null);
  const { run, ...main } = (
    {
      idle: { label: 'Start', icon: 'play-outline', run: recorder.start },
      recording: { label: 'Pause', icon: 'pause-outline', run: recorder.pause },
      paused: { label: 'Resume', icon: 'play-outline', run: recorder.resume },
    } as const
  )[status === 'recording' || status === 'paused' ? status : 'idle'];

  function pressMain() {
    setIsBusy(true);
    void run().finally(() => setIsBusy(false));
  }

  function askToFinish() {
    setFinishing({ wasRecording: status === 'recording' });
    // The time taken to answer is not part of the hike.
    void recorder.pause();
  }

  return (
    <View style={styles.row}>
      <ActionButton {...main} size="large" busy={isBusy} onPress={pressMain} style={styles.button} />
      {status && (
        <ActionButton
          label="Finish"
          icon="flag-outline"
          kind="outlined"
          size="large"
          onPress={askToFinish}
          style={styles.button}
        />
      )}
      {finishing && <FinishDialog {...finishing} onClose={() => setFinishing(null)} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
}));

import { useMutation } from '@tanstack/react-query';

import { ActionButton, Notice } from '@/components/ui';
import { shareFile } from '@/lib/device/shareFile';
import { hikeGpx } from '@/lib/hike/hikeGpx';
import type { TrackStats } from '@/lib/hike/trackStats';
import type { Hike } from '@/lib/hike/types';

export function ExportGpxButton({ hike, stats }: { hike: Hike; stats: TrackStats }) {
  const sharing = useMutation({ mutationFn: () => shareFile(hikeGpx(hike, stats)), gcTime: 0 });
  if (!stats.latest()) return null;
  return (
    <>
      {sharing.isError && (
        <Notice
          compact
          kind="error"
          title="The track was not exported"
          message="Check that the phone has free storage, then try again."
        />
      )}
      <ActionButton
        label="Export GPX"
        icon="share-outline"
        kind="outlined"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

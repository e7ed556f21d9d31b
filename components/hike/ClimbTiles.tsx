import { StatTiles, useUnits } from '@/components/ui';
import { formatHeight } from '@/lib/format/units';
import type { Figures } from '@/lib/hike/types';

export function ClimbTiles({ figures: { gainM, highM, lowM } }: { figures: Figures }) {
  const units = useUnits();
  return (
    <StatTiles
      stats={[
        { label: 'Gain', value: formatHeight(gainM, units) },
        { label: 'High', value: formatHeight(highM, units) },
        { label: 'Low', value: formatHeight(lowM, units) },
      ]}
    />
  );
}

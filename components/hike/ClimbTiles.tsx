import { StatTiles, useUnits } from '@/components/ui';
import { formatHeight } from '@/lib/format/units';
import type { Figures } from '@/lib/hike/types';
import { formatGain } from '@/lib/hike/wording';

export function ClimbTiles({ figures }: { figures: Figures }) {
  const units = useUnits();
  return (
    <StatTiles
      stats={[
        { label: 'Gain', value: formatGain(figures, units) },
        { label: 'High', value: formatHeight(figures.highM, units) },
        { label: 'Low', value: formatHeight(figures.lowM, units) },
      ]}
    />
  );
}

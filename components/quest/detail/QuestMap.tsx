import { useMemo, useState } from 'react';

import { OutdoorMap } from '@/components/map/OutdoorMap';
import { toPosition, type LatLon, type Position } from '@/lib/geo/point';
import { findStopAt } from '@/lib/quest/stops';
import type { Stop } from '@/lib/quest/types';

import type { QuestProps } from '../QuestGate';
import { useStopPins } from '../useStopPins';

interface QuestMapProps extends QuestProps {
  drive: readonly Position[] | undefined;
  you: LatLon | undefined;
  /** The camera fits the drive again when this changes. */
  height: number;
  onOpenStop: (stop: Stop) => void;
}

export function QuestMap({ quest, open: { line }, drive, you, height, onOpenStop }: QuestMapProps) {
  const { stops, vias, overnights } = quest;
  const routes = useMemo(() => [line.path], [line]);
  const pins = useStopPins(stops);
  const waypoints = useMemo(() => [...vias, ...(overnights ?? [])], [vias, overnights]);

  // A note or a tick leaves the camera where the user put it.
  const view = `${height} ${pins.length} ${line.lengthM}`;
  const fit = () => ({ view, fitTo: line.path.concat(pins.map(toPosition)) });
  const [camera, setCamera] = useState(fit);
  if (camera.view !== view) setCamera(fit());

  return (
    <OutdoorMap
      label={`Map of ${quest.name}`}
      routes={routes}
      chosenRoute={0}
      drive={drive}
      stops={pins}
      start={quest.start}
      vias={waypoints}
      destination={quest.destination}
      you={you}
      cornerButtons={2}
      fitTo={camera.fitTo}
      onPressStop={(placeId) => {
        const stop = findStopAt(stops, placeId);
        if (stop) onOpenStop(stop);
      }}
    />
  );
}

import { useMemo, useState } from 'react';

import type { Position } from '@/lib/geo/point';

import { fitCamera, type CameraView, type Frame, type ZoomRange } from './camera';
import { MAX_MID_SHARE } from './snapPoints';

interface Takeover {
  /** A new `fitTo` ends the takeover. */
  of: readonly Position[];
  positions: readonly Position[];
  zooms?: ZoomRange;
  covered: number;
}

/** Fits the camera around the tray, until the user moves the map. `view` is null before the map has a size. */
export function useCamera(fitTo: readonly Position[], { width, height, topInset, bottomInset }: Frame) {
  const [takeover, setTakeover] = useState<Takeover>();
  const [settled, setSettled] = useState<{ after: CameraView | null; view: CameraView }>();
  const coveredNow = Math.min(bottomInset, height * MAX_MID_SHARE);
  const goal = takeover?.of === fitTo ? takeover : { of: fitTo, positions: fitTo, covered: coveredNow };
  const { positions, zooms, covered }: Takeover = goal;
  const view = useMemo(
    () => (width > 0 ? fitCamera(positions, { width, height, topInset, bottomInset: covered }, zooms) : null),
    [positions, zooms, width, height, topInset, covered],
  );

  return {
    view,
    /** Where the camera is, or is on its way to. */
    current: settled?.after === view ? settled.view : view,
    settle(at: CameraView, isByUser: boolean) {
      setSettled({ after: view, view: at });
      if (isByUser) setTakeover(goal);
    },
    zoomTo(next: readonly Position[], within: ZoomRange) {
      setTakeover({ of: fitTo, positions: next, zooms: within, covered: coveredNow });
    },
  };
}

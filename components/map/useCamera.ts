import { useMemo, useState } from 'react';

import { fitCamera, type CameraView, type Frame } from './camera';
import { MAX_MID_SHARE } from './snapPoints';
import type { MapRing, Path } from './types';

/** Fits the camera around the tray, until the user moves the map. `view` is null before the map has a size. */
export function useCamera(target: Path | MapRing, frame: Frame, closestZoom: number) {
  // The frame as it was when the user took over. A new target hands the camera back.
  const [takeover, setTakeover] = useState<{ target: Path | MapRing; frame: Frame }>();
  const [settled, setSettled] = useState<{ after: CameraView | null; view: CameraView }>();
  const fitted = takeover?.target === target ? takeover.frame : frame;
  const { width, height, topInset, middleTopInset, leftInset } = fitted;
  const bottomInset = Math.min(fitted.bottomInset, height * MAX_MID_SHARE);
  const view = useMemo(
    () =>
      width > 0 && height > 0
        ? fitCamera(target, { width, height, topInset, middleTopInset, bottomInset, leftInset }, closestZoom)
        : null,
    [target, width, height, topInset, middleTopInset, bottomInset, leftInset, closestZoom],
  );

  return {
    view,
    /** Where the camera is, or is on its way to. */
    current: settled?.after === view ? settled.view : view,
    settle(at: CameraView, isByUser: boolean) {
      setSettled({ after: view, view: at });
      if (isByUser) setTakeover({ target, frame: fitted });
    },
  };
}

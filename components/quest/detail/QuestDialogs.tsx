import { useImperativeHandle, useState, type Ref } from 'react';

import type { QuestProps } from '../QuestGate';
import { CompleteDialog } from './CompleteDialog';
import { DaysDialog } from './DaysDialog';
import { DepartureDialog } from './DepartureDialog';
import { NightDialog } from './NightDialog';
import { SaveDialog } from './SaveDialog';
import { SpareDialog } from './SpareDialog';
import { StopDialog } from './StopDialog';
import { StopSearchDialog } from './StopSearchDialog';

type QuestDialog =
  | 'search'
  | 'days'
  | 'departure'
  | 'save'
  | 'complete'
  | { spareFromM: number }
  | { stopId: string }
  | { night: number };

export type ShowDialog = (dialog: QuestDialog) => void;

interface QuestDialogsProps extends QuestProps {
  /** Given the function that opens one. */
  ref: Ref<ShowDialog>;
}

/** It keeps which dialog is open to itself, so that opening one does not draw the stops again. */
export function QuestDialogs({ ref, quest, open }: QuestDialogsProps) {
  const [dialog, setDialog] = useState<QuestDialog | null>(null);
  useImperativeHandle(ref, () => setDialog, []);
  const props = { quest, open, onClose: () => setDialog(null) };

  if (dialog === null) return null;
  if (dialog === 'search') return <StopSearchDialog {...props} />;
  if (dialog === 'days') return <DaysDialog {...props} />;
  if (dialog === 'departure') return <DepartureDialog {...props} />;
  if (dialog === 'save') return <SaveDialog {...props} />;
  if (dialog === 'complete') return <CompleteDialog {...props} />;
  if ('spareFromM' in dialog) return <SpareDialog {...props} fromM={dialog.spareFromM} />;
  if ('night' in dialog) return <NightDialog {...props} night={dialog.night} />;
  const stop = quest.stops.find(({ id }) => id === dialog.stopId);
  return stop && <StopDialog {...props} stop={stop} />;
}

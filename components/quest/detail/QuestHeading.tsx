import { View } from 'react-native';

import { Type, useIsCramped, useUnits } from '@/components/ui';
import { formatAhead, formatDrive } from '@/lib/format/drive';
import { isolate, joinFacts } from '@/lib/format/text';
import { formatDate } from '@/lib/format/time';
import { totalsOf } from '@/lib/quest/drivePlan';
import { describeStops } from '@/lib/quest/stops';

import type { QuestProps } from '../QuestGate';
import { Recap } from './Recap';

interface QuestHeadingProps extends QuestProps {
  /** What "Navigate to next" leads to, once the drive is under way. */
  next: { name: string; aheadM: number } | undefined;
}

export function QuestHeading({ quest, open, next }: QuestHeadingProps) {
  const units = useUnits();
  const isCramped = useIsCramped();
  const { name, status, completedAt } = quest;
  return (
    <View>
      {completedAt !== null && (
        <Type variant="kicker" color="clayInk">
          Completed {formatDate(completedAt)}
        </Type>
      )}
      <Type variant={isCramped ? 'trayHead' : 'screenHead'} role="heading">
        {name}
      </Type>
      {status === 'completed' ? (
        <Recap quest={quest} open={open} />
      ) : (
        <Type variant="aside" color="inkSoft">
          {joinFacts(
            `${formatDrive(totalsOf(quest), units)} driving`,
            describeStops(quest),
            status === 'saved' && 'Saved',
          )}
        </Type>
      )}
      {next && (
        <Type variant={isCramped ? 'asideBold' : 'rowHead'} color="clayInk">
          {joinFacts(`Next: ${isolate(next.name)}`, formatAhead(next.aheadM, units))}
        </Type>
      )}
    </View>
  );
}

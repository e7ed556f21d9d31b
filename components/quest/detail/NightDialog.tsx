import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { Choice, Dialog, themedStyles, Type } from '@/components/ui';
import { joinFacts, withCommas } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { overnightChoices } from '@/lib/itinerary/overnights';
import type { Overnight } from '@/lib/itinerary/types';

import type { QuestProps } from '../QuestGate';
import { useDriveQuery } from '../useItinerary';
import { PreviewList } from './PreviewList';

export function NightDialog({
  quest,
  open,
  night,
  onClose,
}: QuestProps & { night: number; onClose: () => void }) {
  const styles = useStyles();
  const { quests } = useApp();
  const { overnights = [] } = quest;
  const answer = useDriveQuery({ quest, open }, ['night', night], (plan) => overnightChoices(plan, night));

  function choose(overnight: Overnight) {
    void quests.update(quest.id, { overnights: overnights.with(night, overnight) });
    onClose();
  }

  return (
    <Dialog
      visible
      title={`Night ${night + 1}`}
      message="Towns on the way, with that day’s driving."
      onClose={onClose}
    >
      <PreviewList label="Towns" answer={answer} share={0.5}>
        <View role="radiogroup" aria-label="Overnight town">
          {answer.data?.map(({ overnight, town, driveS }) => {
            const facts = joinFacts(
              town.state,
              town.population > 0 && `${withCommas(town.population)} people`,
            );
            return (
              <Choice
                key={town.id}
                label={`${town.name}, ${facts}, ${formatDriveTime(driveS)} of driving`}
                isChosen={overnight.alongRouteM === overnights[night]?.alongRouteM}
                onPress={() => choose(overnight)}
                style={styles.town}
              >
                <View style={styles.words}>
                  <Type variant="rowHead">{town.name}</Type>
                  <Type variant="caption" color="inkSoft">
                    {facts}
                  </Type>
                </View>
                <Type variant="trayHeadSmall">{formatDriveTime(driveS)}</Type>
              </Choice>
            );
          })}
        </View>
        {answer.data?.length === 0 && (
          <Type variant="aside" color="inkSoft">
            No listed town is near this part of the route. Split the days by other hours to end elsewhere.
          </Type>
        )}
      </PreviewList>
    </Dialog>
  );
}

const useStyles = themedStyles(({ space, radius }) => ({
  town: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
}));

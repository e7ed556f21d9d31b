import { QuestList } from './QuestList';

export function QuestHistoryScreen() {
  return (
    <QuestList
      status="completed"
      title="Quest History"
      empty={{ title: 'No completed Quests yet', message: 'A Quest moves here when you complete it.' }}
      locked={{
        title: 'Quest History needs the full version',
        message: 'Quests that you complete are kept, and appear here once you unlock it.',
      }}
    />
  );
}

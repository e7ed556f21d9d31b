import { QuestList } from './QuestList';

export function SavedQuestsScreen() {
  return (
    <QuestList
      status="saved"
      title="Saved Quests"
      empty={{ title: 'No saved Quests yet', message: 'Save a Quest to keep its route and stops for later.' }}
      locked={{
        title: 'Saved Quests need the full version',
        message: 'Keep routes and stops for later, and open them without a connection.',
      }}
    />
  );
}

export { SavedQuestsScreen as default } from '@/components/history/QuestLists';

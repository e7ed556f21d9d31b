export { QuestHistoryScreen as default } from '@/components/history/QuestLists';

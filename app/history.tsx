export { QuestHistoryScreen as default } from '@/components/questLists/QuestHistoryScreen';

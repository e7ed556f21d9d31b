export { QuestDetailScreen as default } from '@/components/quest/detail/QuestDetailScreen';

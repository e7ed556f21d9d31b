export { HikeHistoryScreen as default } from '@/components/hike/HikeHistoryScreen';

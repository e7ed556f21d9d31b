export { HikeSummaryScreen as default } from '@/components/hike/HikeSummaryScreen';

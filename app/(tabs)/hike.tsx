export { HikeRecorderScreen as default } from '@/components/hike/HikeRecorderScreen';

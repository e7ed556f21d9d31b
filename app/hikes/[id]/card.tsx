export { HikeCardScreen as default } from '@/components/hike/HikeCardScreen';

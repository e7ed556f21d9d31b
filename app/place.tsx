export { PlaceDetailScreen as default } from '@/components/place/PlaceDetailScreen';

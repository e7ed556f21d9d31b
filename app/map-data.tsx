export { MapDataScreen as default } from '@/components/settings/MapDataScreen';

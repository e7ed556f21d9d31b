export { DiscoveriesScreen as default } from '@/components/quest/discoveries/DiscoveriesScreen';

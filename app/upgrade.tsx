export { UpgradeScreen as default } from '@/components/unlock/UpgradeScreen';

export { MainTabs as default } from '@/components/shell/MainTabs';

export { SafetyScreen as default } from '@/components/safety/SafetyScreen';

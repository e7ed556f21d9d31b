export { RouteChoiceScreen as default } from '@/components/routeChoice/RouteChoiceScreen';

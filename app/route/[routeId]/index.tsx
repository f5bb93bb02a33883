export { RouteDetailsScreen as default } from '@/components/routeDetails/RouteDetailsScreen';

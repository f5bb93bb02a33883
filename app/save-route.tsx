export { SaveRouteScreen as default } from '@/components/recording/SaveRouteScreen';

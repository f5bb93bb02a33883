export { MoodMapScreen as default } from '@/components/insights/MoodMapScreen';

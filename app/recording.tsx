export { RecordingScreen as default } from '@/components/recording/RecordingScreen';

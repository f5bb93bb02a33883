export { MediaViewerScreen as default } from '@/components/media/MediaViewerScreen';

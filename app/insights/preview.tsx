export { ReportPreviewScreen as default } from '@/components/insights/ReportPreviewScreen';

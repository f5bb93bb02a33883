export { ReportOptionsScreen as default } from '@/components/insights/ReportOptionsScreen';

import type { UnfinishedRouteState } from '@/lib/recording/recorderState';

export function getStatusLabel({ status, pauseSource }: UnfinishedRouteState): string {
  switch (status) {
    case 'recording':
      return 'Recording';
    case 'paused':
      return pauseSource === 'auto' ? 'Auto-paused' : 'Paused';
    case 'interrupted':
      return 'Unfinished walk';
    case 'stopped':
      return 'Stopped';
  }
}

import type { IconName } from '@/components/ui/Icon';
import type { AppServices } from '@/lib/services/appServices';

export interface PermissionStep {
  icon: IconName;
  title: string;
  explanation: string;
  requestLabel: string;
  grantedMessage: string;
  refusedMessage: string;
  requestPermission(services: AppServices): Promise<string>;
}

/** The system offers "Always" only after "While using" was granted. */
export const BACKGROUND_LOCATION_STEP: PermissionStep = {
  icon: 'moon-outline',
  title: 'Phone in pocket',
  explanation:
    'Choose “Always” to keep recording while your phone is locked. Location is used only between Start and Stop.',
  requestLabel: 'Allow always',
  grantedMessage: 'Background recording allowed',
  refusedMessage: 'Recording may stop when you leave the app. You can allow this later.',
  requestPermission: ({ location }) => location.requestBackgroundPermission(),
};

export const PERMISSION_STEPS: readonly PermissionStep[] = [
  {
    icon: 'navigate-outline',
    title: 'Draw your path',
    explanation:
      'Ambleline needs your precise location to draw a walk and measure it. Your routes are stored only on this phone.',
    requestLabel: 'Allow location',
    grantedMessage: 'Location allowed',
    refusedMessage: 'Without location you can still keep moods and notes, but no path is drawn.',
    requestPermission: ({ location }) => location.requestForegroundPermission(),
  },
  BACKGROUND_LOCATION_STEP,
  {
    icon: 'images-outline',
    title: 'Photos find their walk',
    explanation:
      'Pictures from your usual camera join the walk you took them on. Your library is never changed.',
    requestLabel: 'Allow photos',
    grantedMessage: 'Photos allowed',
    refusedMessage: 'Without access to all photos, you can choose them by hand when you save.',
    requestPermission: ({ photoLibrary }) => photoLibrary.requestPermission(),
  },
  {
    icon: 'mic-outline',
    title: 'Catch a sound',
    explanation:
      'The microphone is used only while you record an audio clip or a video, which come with the full version.',
    requestLabel: 'Allow microphone',
    grantedMessage: 'Microphone allowed',
    refusedMessage: 'Audio stays off. You can allow it when you first add a clip.',
    requestPermission: ({ audioRecorder }) => audioRecorder.requestPermission(),
  },
];

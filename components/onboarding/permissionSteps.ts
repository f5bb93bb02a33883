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
  title: 'Keep recording in your pocket',
  explanation:
    'Choose “Always” so that a walk keeps recording when the screen is locked or the app is closed. Ambleline uses your location only between Start and Stop.',
  requestLabel: 'Allow always',
  grantedMessage: 'Walks keep recording in the background.',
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
    grantedMessage: 'Location is allowed.',
    refusedMessage: 'Without location you can still keep moods and notes, but no path is drawn.',
    requestPermission: ({ location }) => location.requestForegroundPermission(),
  },
  BACKGROUND_LOCATION_STEP,
  {
    icon: 'images-outline',
    title: 'Add photos by themselves',
    explanation:
      'Photos that you take with your usual camera during a walk join that walk. Ambleline looks at no others, and never changes your library.',
    requestLabel: 'Allow photos',
    grantedMessage: 'Photos from a walk will be added for you.',
    refusedMessage: 'Without access to all photos, you can choose them by hand when you save.',
    requestPermission: ({ photoLibrary }) => photoLibrary.requestPermission(),
  },
  {
    icon: 'mic-outline',
    title: 'Catch a sound or a thought',
    explanation:
      'The microphone is used only while you record an audio clip or a video, which come with the full version.',
    requestLabel: 'Allow microphone',
    grantedMessage: 'The microphone is allowed.',
    refusedMessage: 'Audio stays off. You can allow it when you first add a clip.',
    requestPermission: ({ audioRecorder }) => audioRecorder.requestPermission(),
  },
];

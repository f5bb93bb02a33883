import type { ReactElement } from 'react';

import { usePaywall } from '@/components/billing/PaywallProvider';
import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { getMessageForCode } from '@/lib/errors/appError';
import type { SignalQuality, UnfinishedRouteState } from '@/lib/recording/recorderState';

import { LOCATION_PROBLEM_TEXT, requestLocationRemedy } from './locationProblems';
import { useLocationPolling } from './useLocationPolling';

interface RecordingBannersProps {
  state: UnfinishedRouteState;
  signalQuality: SignalQuality;
}

/** Shows the most serious location problem, if there is one. */
function LocationBanner({ state, signalQuality }: RecordingBannersProps): ReactElement | null {
  const services = useServices();
  const { locationProblem } = state;
  const remedy = useAsyncAction(async () => {
    if (locationProblem && locationProblem !== 'startFailed') {
      await requestLocationRemedy(services, locationProblem);
    }
    await services.recorder.refreshLocation();
  }, 'locationUnavailable');

  const hasNoSignal = signalQuality === 'lost' || signalQuality === 'notFound';
  useLocationPolling(hasNoSignal, locationProblem === 'servicesOff');

  if (locationProblem === 'startFailed' || (locationProblem && remedy.errorMessage)) {
    return (
      <Banner
        tone="error"
        message={getMessageForCode('locationUnavailable')}
        action={{ label: 'Try again', onPress: () => remedy.run() }}
      />
    );
  }
  if (locationProblem && locationProblem !== 'foregroundOnly') {
    return (
      <Banner
        tone="warning"
        icon={LOCATION_PROBLEM_TEXT[locationProblem].icon}
        message={`${LOCATION_PROBLEM_TEXT[locationProblem].title}, so no path is drawn`}
        action={{ label: 'Settings', onPress: () => remedy.run() }}
      />
    );
  }
  if (hasNoSignal) {
    const message =
      signalQuality === 'lost'
        ? 'GPS signal lost. Your path will continue when it returns.'
        : 'No GPS signal yet. Try moving into the open. Your time and moods are still recorded.';
    return <Banner tone="warning" icon="navigate-outline" message={message} />;
  }
  if (!locationProblem) return null;
  return (
    <Banner
      tone="warning"
      icon="phone-portrait-outline"
      message="Recording may stop when you leave the app"
      action={{ label: 'Allow Always', onPress: () => remedy.run() }}
    />
  );
}

export function RecordingBanners({ state, signalQuality }: RecordingBannersProps): ReactElement {
  const { requestUnlock } = usePaywall();
  return (
    <>
      {state.hasWriteFailed && (
        <Banner tone="error" message={getMessageForCode('recordingWriteFailed')} />
      )}
      {state.isLimitNear && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="Recording stops at 20 minutes"
          action={{ label: 'Unlock', onPress: () => requestUnlock('time') }}
        />
      )}
      <LocationBanner state={state} signalQuality={signalQuality} />
    </>
  );
}

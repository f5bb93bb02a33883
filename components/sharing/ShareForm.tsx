import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { navigateBack, ScreenContent } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { getMessageForCode, type ErrorCode } from '@/lib/errors/appError';
import type { RouteContent } from '@/lib/routes/routeContent';
import { listNotices } from '@/lib/sharing/draftText';
import { DEFAULT_PRIVACY_OPTIONS, type ShareFormat } from '@/lib/sharing/privacyOptions';
import { writeRouteExport } from '@/lib/sharing/routeExport';
import { findRefusalCode, isSummaryFormat } from '@/lib/sharing/shareDraft';

import { PrivacySwitches } from './PrivacySwitches';
import { ShareFooter } from './ShareFooter';
import { SHARE_FORMAT_TEXT } from './shareFormats';
import { SharePreview } from './SharePreview';
import { useShareAction } from './useShareAction';
import { useMapSnapshot, usePreparedShare } from './useSharePreview';

function Refusal({ code, action }: { code: ErrorCode; action?: ButtonProps }): ReactElement {
  return (
    <EmptyState
      icon="map-outline"
      title="No path to share"
      message={getMessageForCode(code)}
      action={action}
    />
  );
}

interface ShareFormProps {
  content: RouteContent;
  format: ShareFormat;
}

export function ShareForm({ content, format }: ShareFormProps): ReactElement {
  const services = useServices();
  const formatter = useFormatter();
  const { scheme } = useTheme();
  const pictureRef = useRef<View>(null);
  const [options, setOptions] = useState(DEFAULT_PRIVACY_OPTIONS[format]);
  // Leaving the screen after a share is what returns the switches to their defaults.
  const action = useShareAction(navigateBack);

  const query = usePreparedShare(content, format, options);
  const prepared = query.status === 'ready' ? query.data : null;
  const snapshot = useMapSnapshot(
    prepared?.map ?? null,
    isSummaryFormat(format) ? 'light' : scheme,
  );
  if (query.status !== 'ready')
    return <QueryFallback query={query} fallbackErrorCode="shareFailed" />;

  const summary = { ...query.data, snapshot, formatter };
  const { draft } = summary;
  const refusalCode = findRefusalCode(draft);
  const notices = listNotices(draft, formatter);
  // No switch can change this refusal, so it takes the whole screen.
  if (refusalCode === 'noPointsToShare') {
    return (
      <ScreenContent>
        <Refusal code={refusalCode} action={{ label: 'Back to the walk', onPress: navigateBack }} />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent>
        {refusalCode ? (
          <Card style={styles.refusal}>
            <Refusal code={refusalCode} />
          </Card>
        ) : (
          <SharePreview summary={summary} pictureRef={pictureRef} />
        )}
        <PrivacySwitches
          content={content}
          draft={draft}
          options={options}
          isDisabled={action.isRunning}
          onChange={setOptions}
        />
        {!refusalCode && notices.length > 0 && <Banner message={notices.join(' ')} />}
      </ScreenContent>
      <ShareFooter
        label={SHARE_FORMAT_TEXT[format].buttonLabel}
        action={action}
        // After a switch, the previous draft stays on screen for a moment, and must not be shared.
        isBusy={draft.options !== options}
        isDisabled={refusalCode !== null}
        onShare={() =>
          action.start((controls) => writeRouteExport(services, summary, pictureRef, controls))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { padding: 0 },
});

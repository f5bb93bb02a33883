import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { Banner } from '@/components/ui/Banner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { navigateBack, ScreenContent } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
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
  const isRefused = findRefusalCode(draft) !== null;
  return (
    <>
      <ScreenContent>
        <SharePreview summary={summary} pictureRef={pictureRef} />
        <PrivacySwitches
          content={content}
          format={format}
          options={options}
          isDisabled={action.isRunning}
          onChange={setOptions}
        />
        {!isRefused &&
          listNotices(draft, formatter).map((notice) => <Banner key={notice} message={notice} />)}
      </ScreenContent>
      <ShareFooter
        label={SHARE_FORMAT_TEXT[format].buttonLabel}
        action={action}
        // After a switch, the previous draft stays on screen for a moment, and must not be shared.
        isBusy={draft.options !== options}
        isDisabled={isRefused}
        onShare={() =>
          action.start((controls) => writeRouteExport(services, summary, pictureRef, controls))
        }
      />
    </>
  );
}

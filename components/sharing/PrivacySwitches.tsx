import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { RouteContent } from '@/lib/routes/routeContent';
import type { PrivacyOptions } from '@/lib/sharing/privacyOptions';
import type { LineVisibility, ShareDraft } from '@/lib/sharing/shareDraft';

const HIDE_ENDS_SUBTITLES: Record<LineVisibility, string> = {
  whole: 'About 200 m at each end',
  trimmed: 'About 200 m at each end',
  allHidden: 'About 200 m at each end',
  shapeOnly: 'Too little would remain, so this shows the whole shape with no map',
  noTrack: 'Removes locations from media',
};

interface PrivacySwitchesProps {
  /** The route before anything is removed from it. */
  content: RouteContent;
  draft: ShareDraft;
  options: PrivacyOptions;
  isDisabled: boolean;
  onChange(options: PrivacyOptions): void;
}

/** Offers only the switches that would change the export. */
export function PrivacySwitches({
  content,
  draft: { format, lineVisibility },
  options,
  isDisabled,
  onChange,
}: PrivacySwitchesProps): ReactElement | null {
  // The media of a package can hold a location even where the route has no track.
  const hasLocations = content.points.length > 0 || format === 'package';
  const hasDescription = format !== 'png' && content.route.description !== null;
  const hasNotes = hasDescription || content.attachments.some(({ text }) => text);
  if (!hasLocations && !hasNotes) return null;
  return (
    <RowGroup>
      {hasLocations && (
        <SwitchRow
          icon="eye-off-outline"
          title="Hide start and end"
          subtitle={HIDE_ENDS_SUBTITLES[lineVisibility]}
          isOn={options.hidesEnds}
          isDisabled={isDisabled}
          onChange={(hidesEnds) => onChange({ ...options, hidesEnds })}
        />
      )}
      {hasNotes && (
        <SwitchRow
          icon="create-outline"
          title="Include notes"
          subtitle="What you wrote on this walk"
          isOn={options.includesNotes}
          isDisabled={isDisabled}
          onChange={(includesNotes) => onChange({ ...options, includesNotes })}
        />
      )}
    </RowGroup>
  );
}

import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { RouteContent } from '@/lib/routes/routeContent';
import type { PrivacyOptions, ShareFormat } from '@/lib/sharing/privacyOptions';

interface PrivacySwitchesProps {
  /** The route before anything is removed from it. */
  content: RouteContent;
  format: ShareFormat;
  options: PrivacyOptions;
  isDisabled: boolean;
  onChange(options: PrivacyOptions): void;
}

/** Offers only the switches that would change the export. */
export function PrivacySwitches({
  content,
  format,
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
          subtitle="Keeps your door off the map"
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

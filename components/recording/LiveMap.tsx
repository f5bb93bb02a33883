import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { AttachmentMap } from '@/components/media/AttachmentMap';
import { useServices } from '@/components/services/servicesContext';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import type { Attachment } from '@/lib/attachments/attachment';
import { listAttachments } from '@/lib/attachments/attachmentQueries';
import { EMPTY_LIVE_LINE, updateLiveLine, type LiveLine } from '@/lib/recording/liveLine';
import type { Position } from '@/lib/track/trackPoint';

const NO_ATTACHMENTS: Attachment[] = [];

/** Reads new points whenever `lastPointAt` changes. */
function useLiveLine(routeId: string, lastPointAt: number | null): LiveLine {
  const { journal } = useServices();
  const [line, setLine] = useState(EMPTY_LIVE_LINE);
  const latestLineRef = useRef(line);

  useEffect(() => {
    updateLiveLine(journal.database, routeId, latestLineRef.current).then(
      (updatedLine) => {
        latestLineRef.current = updatedLine;
        setLine(updatedLine);
      },
      (error: unknown) => journal.logError(`Could not read the line of route ${routeId}`, error),
    );
  }, [journal, routeId, lastPointAt]);

  return line;
}

interface LiveMapProps {
  routeId: string;
  utcOffsetMinutes: number;
  position: Position | null;
  lastPointAt: number | null;
  topInset: number;
  bottomInset: number;
}

export const LiveMap = memo(function LiveMap({
  routeId,
  utcOffsetMinutes,
  position,
  lastPointAt,
  topInset,
  bottomInset,
}: LiveMapProps): ReactElement {
  const { database } = useServices().journal;
  const line = useLiveLine(routeId, lastPointAt);
  const attachmentsQuery = useJournalQuery(
    useCallback(() => listAttachments(database, routeId), [database, routeId]),
  );
  return (
    <AttachmentMap
      attachments={attachmentsQuery.status === 'ready' ? attachmentsQuery.data : NO_ATTACHMENTS}
      utcOffsetMinutes={utcOffsetMinutes}
      lineChunks={line.chunks}
      position={position}
      endPins="start"
      insets={{ top: topInset, bottom: bottomInset }}
    />
  );
});

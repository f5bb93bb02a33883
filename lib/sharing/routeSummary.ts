import type { Formatter } from '@/lib/format/formatter';
import type { MapSnapshot } from '@/lib/map/mapSnapshot';

import type { ShareDraft } from './shareDraft';
import type { SummaryMap } from './summaryMap';

/** Everything that a preview, the picture and the PDF are drawn from. */
export interface RouteSummary {
  draft: ShareDraft;
  /** Null when the draft has no point. */
  map: SummaryMap | null;
  /** Null when none has arrived. The map then has the plain background. */
  snapshot: MapSnapshot | null;
  formatter: Formatter;
}

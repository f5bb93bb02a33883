import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { getMessageForCode } from '@/lib/errors/appError';

import { ImportSummary } from './ImportSummary';
import { useGpxImport, type GpxImportState } from './useGpxImport';

function getSheetTitle(state: GpxImportState): string {
  switch (state.status) {
    case 'idle':
      return '';
    case 'reading':
      return 'Reading your file';
    case 'refused':
      return 'Nothing was imported';
    case 'finished': {
      const addedCount = state.result.addedRoutes.length;
      if (addedCount === 0) return 'Already in your journal';
      return addedCount === 1 ? 'Walk imported' : `${addedCount} walks imported`;
    }
  }
}

export function ImportGpxRow(): ReactElement {
  const { state, startImport, dismissImport } = useGpxImport();
  const title = getSheetTitle(state);
  useAnnouncement(title);

  function chooseAnotherFile(): void {
    dismissImport();
    void startImport();
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Import GPX"
        subtitle="A walk from another app"
        onPress={startImport}
      />
      <Sheet
        isOpen={state.status !== 'idle'}
        onClose={dismissImport}
        isDismissible={state.status !== 'reading'}
        title={title}
        subtitle={state.status === 'idle' ? undefined : state.fileName}
      >
        {state.status === 'reading' && (
          <>
            <ProgressBar label="Importing" fraction={state.percent / 100} />
            <Button label="Cancel" variant="secondary" onPress={dismissImport} />
          </>
        )}
        {state.status === 'finished' && (
          <ImportSummary result={state.result} onClose={dismissImport} />
        )}
        {state.status === 'refused' && (
          <>
            <Banner tone="error" message={getMessageForCode(state.errorCode)} />
            {state.errorCode.startsWith('gpx') && (
              <Button label="Choose another file" variant="secondary" onPress={chooseAnotherFile} />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}

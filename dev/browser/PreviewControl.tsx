import type { CSSProperties, ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';

import { loadDemoJournal } from '@/dev/demo/demoJournal';
import { deleteAllSavedRoutes } from '@/lib/routes/routeDeletion';
import type { AppServices } from '@/lib/services/appServices';

import { streetTilesEnabledStore } from './map/browserTiles';
import { previewDevice } from './previewDevice';
import { usePreviewState } from './previewState';
import { sendWatchCommand, useWatchState } from './previewWatch';

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 0,
  padding: '4px 10px',
  borderBottomRightRadius: 8,
  font: '13px/28px system-ui, sans-serif',
  color: 'FieldText',
  background: 'Field',
};

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  initialValue: Value;
  onChange(value: Value): void;
}

function Select<Value>({
  label,
  options,
  initialValue,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label style={{ display: 'block' }}>
      {label}{' '}
      <select
        defaultValue={String(initialValue)}
        onChange={(event) => onChange(options[event.target.selectedIndex]!)}
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}

function WatchButtons(): ReactElement {
  const status = useWatchState((state) => state?.status ?? 'idle');
  if (status === 'idle') return <div>Watch: Start on phone</div>;
  return (
    <div>
      Watch:{' '}
      <button onClick={() => sendWatchCommand(status === 'paused' ? 'resume' : 'pause')}>
        {status === 'paused' ? 'Resume' : 'Pause'}
      </button>{' '}
      <button onClick={() => sendWatchCommand('end')}>End</button>
    </div>
  );
}

function PreviewControl({ services }: { services: AppServices }): ReactElement {
  const { billingService, photoLibrary, authenticator, clock } = previewDevice;
  const { simulationSpeed, gpsQuality } = usePreviewState.getState();
  const { fullUnlocked } = useStore(services.settings.store);
  return (
    <details style={PANEL_STYLE}>
      <summary>Preview</summary>
      <Select
        label="Simulation speed"
        options={[0, 1, 5, 20, 50]}
        initialValue={simulationSpeed}
        onChange={(value) => usePreviewState.setState({ simulationSpeed: value })}
      />
      <Select
        label="GPS"
        options={['good', 'weak', 'lost'] as const}
        initialValue={gpsQuality}
        onChange={(value) => usePreviewState.setState({ gpsQuality: value })}
      />
      <Select
        label="Street tiles"
        options={['on', 'off']}
        initialValue="on"
        onChange={(value) => streetTilesEnabledStore.setState(value === 'on')}
      />
      <Select
        key={String(fullUnlocked)}
        label="Store"
        options={['none', 'purchased', 'pending', 'error'] as const}
        initialValue={billingService.getState()}
        onChange={billingService.setState}
      />
      <Select
        label="Next purchase"
        options={['purchased', 'pending', 'cancelled', 'refused'] as const}
        initialValue={billingService.purchaseOutcome}
        onChange={(value) => Object.assign(billingService, { purchaseOutcome: value })}
      />
      <Select
        label="App lock prompt"
        options={['success', 'cancelled', 'failed', 'noPasscode'] as const}
        initialValue={authenticator.result}
        onChange={(value) => Object.assign(authenticator, { result: value })}
      />
      <WatchButtons />
      <div>
        <button onClick={() => photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() })}>
          Take a photo outside the app
        </button>
      </div>
      <div>
        <button onClick={() => loadDemoJournal(services)}>Load demo journal</button>{' '}
        <button onClick={() => deleteAllSavedRoutes(services.journal)}>Clear journal</button>
      </div>
    </details>
  );
}

/** Renders the control in a React root of its own, beside the phone-sized frame if there is one. */
export function mountPreviewControl(services: AppServices): void {
  const { body } = window.parent.document;
  body.querySelector('#preview-control')?.remove();
  const container = Object.assign(document.createElement('aside'), { id: 'preview-control' });
  createRoot(body.appendChild(container)).render(<PreviewControl services={services} />);
}

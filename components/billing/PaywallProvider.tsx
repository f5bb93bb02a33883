import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { SheetHost } from '@/components/ui/Sheet';

import { PaywallSheet, type PaywallReason } from './PaywallSheet';

interface Paywall {
  /** Opens the Paywall on the free tier. Resolves, once it closes, to whether the app is unlocked. */
  requestUnlock(reason: PaywallReason): Promise<boolean>;
}

interface UnlockRequest {
  reason: PaywallReason;
  resolve(isUnlocked: boolean): void;
}

const PaywallContext = createContext<Paywall | null>(null);

export function usePaywall(): Paywall {
  const paywall = use(PaywallContext);
  if (!paywall) throw new Error('usePaywall was called outside PaywallProvider');
  return paywall;
}

/** Renders the `SheetHost` inside its context, so that the content of a sheet can open the Paywall too. */
export function PaywallProvider({ children }: { children: ReactNode }): ReactElement {
  const { settings } = useServices();
  const [requests, setRequests] = useState<UnlockRequest[]>([]);

  const paywall = useMemo<Paywall>(
    () => ({
      requestUnlock: async (reason) =>
        settings.store.getState().fullUnlocked ||
        new Promise((resolve) => setRequests((current) => [...current, { reason, resolve }])),
    }),
    [settings],
  );

  function closePaywall(): void {
    for (const { resolve } of requests) resolve(settings.store.getState().fullUnlocked);
    setRequests([]);
  }

  return (
    <PaywallContext value={paywall}>
      <SheetHost>
        {children}
        <PaywallSheet reason={requests[0]?.reason ?? null} onClose={closePaywall} />
      </SheetHost>
    </PaywallContext>
  );
}

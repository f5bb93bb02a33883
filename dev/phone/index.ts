import { PHONE_VIEWS, startPhoneServices } from '@/adapters/phoneServices';
import { registerApp } from '@/components/root/registerApp';
import { createFakeBilling } from '@/dev/fakes/fakeBilling';

const STORE_DELAY_MS = 600;

// The fake store forgets a purchase at each reload, so a build can start unlocked instead.
const billing = createFakeBilling(process.env.EXPO_PUBLIC_FAKE_UNLOCK ? 'purchased' : 'none');
billing.delayMs = STORE_DELAY_MS;

registerApp({ loadServices: startPhoneServices(billing), views: PHONE_VIEWS });

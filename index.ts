import { createStoreBillingService } from '@/adapters/billing/storeBillingService';
import { PHONE_VIEWS, startPhoneServices } from '@/adapters/phoneServices';
import { registerApp } from '@/components/root/registerApp';

const loadServices = startPhoneServices(createStoreBillingService(console.warn));

registerApp({ loadServices, views: PHONE_VIEWS });

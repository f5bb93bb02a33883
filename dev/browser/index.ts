import '@expo/metro-runtime';

import { TextInput } from 'react-native';

import { registerApp } from '@/components/root/registerApp';
import { createServicesLoader, type AppServices } from '@/lib/services/appServices';

import { exposeAutomation } from './automation';
import { startFileWorker } from './browserFileStorage';
import { BrowserMapView } from './map/BrowserMapView';
import { BrowserVideoView } from './playback/BrowserVideoView';
import { mountPreviewControl } from './PreviewControl';
import { previewDevice, restoreDeviceState } from './previewDevice';
import { declarePreviewFonts } from './previewFonts';
import { startWalkSimulation } from './walkSimulation';

// The bottom sheet's text input calls this, and react-native-web has only the older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls even a clipped view to reveal a focused control, which would displace a sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (!(target instanceof HTMLElement) || getComputedStyle(target).overflow !== 'hidden') return;
    target.scrollTop = 0;
  },
  true,
);

declarePreviewFonts();
restoreDeviceState();
startWalkSimulation(previewDevice.location);

const loadAppServices = createServicesLoader(previewDevice);

async function loadServices(): Promise<AppServices> {
  await startFileWorker();
  const services = await loadAppServices();
  previewDevice.location.setFixHandler(services.recorder.ingestLocationFixes);
  mountPreviewControl(services);
  exposeAutomation(services);
  return services;
}

registerApp({ loadServices, views: { MapView: BrowserMapView, VideoView: BrowserVideoView } });

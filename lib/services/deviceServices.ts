import type { AudioRecorder } from '@/lib/attachments/audioRecorder';
import type { Camera } from '@/lib/attachments/camera';
import type { ImageProcessor } from '@/lib/attachments/imageProcessor';
import type { PhotoLibrary } from '@/lib/attachments/photoLibrary';
import type { DocumentPicker } from '@/lib/backup/documentPicker';
import type { BillingService } from '@/lib/billing/billingService';
import type { SqlConnection } from '@/lib/database/sqlConnection';
import type { AppLifecycle } from '@/lib/device/appLifecycle';
import type { Clock } from '@/lib/device/clock';
import type { CryptoService } from '@/lib/device/cryptoService';
import type { DeviceLocale } from '@/lib/device/deviceLocale';
import type { FileStorage } from '@/lib/device/fileStorage';
import type { Haptics } from '@/lib/device/haptics';
import type { Authenticator } from '@/lib/lock/authenticator';
import type { MapSnapshotService } from '@/lib/map/mapSnapshot';
import type { AudioPlayer } from '@/lib/playback/audioPlayer';
import type { KeepAwake } from '@/lib/recording/keepAwake';
import type { LocationService } from '@/lib/recording/locationService';
import type { PdfPrinter } from '@/lib/sharing/pdfPrinter';
import type { ShareDialog } from '@/lib/sharing/shareDialog';
import type { ViewCapture } from '@/lib/sharing/viewCapture';
import type { WatchLink } from '@/lib/watch/watchLink';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface DeviceServices {
  appVersion: string;
  openSqlConnection(): Promise<SqlConnection>;
  logError(message: string, error: unknown): void;
  clock: Clock;
  locale: DeviceLocale;
  crypto: CryptoService;
  fileStorage: FileStorage;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  location: LocationService;
  keepAwake: KeepAwake;
  camera: Camera;
  imageProcessor: ImageProcessor;
  photoLibrary: PhotoLibrary;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  mapSnapshot: MapSnapshotService;
  /** Deletes the cached street tiles, which show where the user has walked. */
  clearMapCache(): Promise<void>;
  shareDialog: ShareDialog;
  pdfPrinter: PdfPrinter;
  viewCapture: ViewCapture;
  documentPicker: DocumentPicker;
  billingService: BillingService;
  watchLink: WatchLink;
  authenticator: Authenticator;
}

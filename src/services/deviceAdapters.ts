import { expoBackgroundTasks } from './backgroundTasks';
import { fileCacheStorage } from './cacheStorage';
import { openCheckoutInBrowser } from './checkout';
import { systemClock } from './clock';
import { netInfoConnectivity } from './connectivity';
import type { DeviceAdapters } from './DeviceAdaptersContext';
import { expoFileSharing } from './fileSharing';
import { expoMediaFiles } from './mediaFiles';
import { expoMediaPicker } from './mediaPicker';
import { NativeDatePicker } from './NativeDatePicker';
import { expoNotificationService } from './notifications';
import { cameraQrScanner } from './qrScanner';
import { phoneStepStore } from './steps/phoneStepStore';
import { shareTextWithSystem } from './textSharing';
import { secureTokenStorage } from './tokenStorage';
import { captureNativeView } from './viewCapture';

export const deviceAdapters: DeviceAdapters = {
  backgroundTasks: expoBackgroundTasks,
  cacheStorage: fileCacheStorage,
  captureView: captureNativeView,
  clock: systemClock,
  connectivity: netInfoConnectivity,
  fileSharing: expoFileSharing,
  DatePicker: NativeDatePicker,
  mediaFiles: expoMediaFiles,
  mediaPicker: expoMediaPicker,
  notifications: expoNotificationService,
  openCheckout: openCheckoutInBrowser,
  qrScanner: cameraQrScanner,
  shareText: shareTextWithSystem,
  stepStore: phoneStepStore,
  tokenStorage: secureTokenStorage,
};

import type { DeviceAdapters } from '@/services/DeviceAdaptersContext';

import { browserConnectivity } from './browserConnectivity';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserMediaPicker } from './browserMediaPicker';
import { browserNotifications } from './browserNotifications';
import { browserStepStore } from './browserStepStore';
import { shareTextToClipboard } from './clipboardTextSharing';
import { indexedDbCacheStorage } from './indexedDbCacheStorage';
import { indexedDbMediaFiles } from './indexedDbMediaFiles';
import { openCheckoutInPopup } from './popupCheckout';
import { serverClock } from './serverClock';
import { captureSvgView } from './svgViewCapture';
import { tabTokenStorage } from './tabTokenStorage';
import { timerBackgroundTasks } from './timerBackgroundTasks';
import { typedQrScanner } from './typedQrScanner';

export const browserAdapters: DeviceAdapters = {
  backgroundTasks: timerBackgroundTasks,
  cacheStorage: indexedDbCacheStorage,
  captureView: captureSvgView,
  clock: serverClock,
  connectivity: browserConnectivity,
  fileSharing: browserFileSharing,
  DatePicker: BrowserDatePicker,
  mediaFiles: indexedDbMediaFiles,
  mediaPicker: browserMediaPicker,
  notifications: browserNotifications,
  openCheckout: openCheckoutInPopup,
  qrScanner: typedQrScanner,
  shareText: shareTextToClipboard,
  stepStore: browserStepStore,
  tokenStorage: tabTokenStorage,
};

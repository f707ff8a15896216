import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { BackgroundTasks } from './backgroundTasks';
import type { CacheStorage } from './cacheStorage';
import type { OpenCheckout } from './checkout';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { FileSharing } from './fileSharing';
import type { MediaFiles } from './mediaFiles';
import type { MediaPicker } from './mediaPicker';
import type { DatePickerProps } from './NativeDatePicker';
import type { NotificationService } from './notifications';
import type { QrScanner } from './qrScanner';
import type { StepStore } from './steps/stepStore';
import type { ShareText } from './textSharing';
import type { TokenStorage } from './tokenStorage';
import type { CaptureView } from './viewCapture';

/** The capabilities of the device. Product code imports only the types, and an entry point supplies the values. */
export interface DeviceAdapters {
  backgroundTasks: BackgroundTasks;
  cacheStorage: CacheStorage;
  captureView: CaptureView;
  clock: Clock;
  connectivity: Connectivity;
  fileSharing: FileSharing;
  DatePicker: ComponentType<DatePickerProps>;
  mediaFiles: MediaFiles;
  mediaPicker: MediaPicker;
  notifications: NotificationService;
  openCheckout: OpenCheckout;
  qrScanner: QrScanner;
  shareText: ShareText;
  stepStore: StepStore;
  tokenStorage: TokenStorage;
}

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  return useRequiredContext(DeviceAdaptersContext, 'DeviceAdaptersContext');
}

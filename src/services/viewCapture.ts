import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns the URI of a temporary PNG of `view`, which is laid out and has `collapsable={false}`. */
export type CaptureView = (view: View) => Promise<string>;

export const captureNativeView: CaptureView = async (view) => {
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS returns a bare path, and Android a file URI.
  return location.startsWith('/') ? `file://${location}` : location;
};

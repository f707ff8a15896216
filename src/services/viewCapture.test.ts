import { captureRef } from 'react-native-view-shot';

import { captureNativeView } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])('returns a file URI for the location %s', async (location) => {
  captureRef.mockResolvedValue(location);

  expect(await captureNativeView({})).toBe('file:///tmp/capture.png');
});

it('captures a PNG, which keeps transparency', async () => {
  captureRef.mockResolvedValue('/tmp/capture.png');

  await captureNativeView({});

  expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining({ format: 'png' }));
});

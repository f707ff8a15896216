import { Platform } from 'react-native';

import { getSelectionColors, lightTheme } from '.';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', lightTheme.colors.primaryMuted],
  ['ios', lightTheme.colors.primary],
])('on %s, the selection colour is %s', (platform, expectedColor) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getSelectionColors(lightTheme).selectionColor).toBe(expectedColor);
});

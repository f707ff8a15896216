export { SignedInLayout as default } from '@/navigation/SignedInLayout';

// Puts the tabs below a screen that a deep link opens, so that Back has a target.
export const unstable_settings = { anchor: '(tabs)' };

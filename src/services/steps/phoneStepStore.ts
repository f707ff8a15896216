// Android resolves phoneStepStore.android.ts instead, so each library is bundled for its own platform only.
export { appleHealthStore as phoneStepStore } from './appleHealthStore';

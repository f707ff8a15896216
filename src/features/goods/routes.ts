import { router } from 'expo-router';

export function openGiftCatalogue(draftId: string): void {
  router.push({ pathname: '/gifts', params: { draftId } });
}

export function openPrintOrder(draftId: string): void {
  router.push({ pathname: '/print', params: { draftId } });
}

export function openPrintPreview(draftId: string): void {
  router.push({ pathname: '/print/preview', params: { draftId } });
}

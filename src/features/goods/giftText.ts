import type { GiftSummary } from '@/api/generated/types.gen';

export function getGiftName(gift: GiftSummary, language: string): string {
  return language === 'zh' ? gift.nameZh : gift.nameEn;
}

export function getGiftDescription(gift: GiftSummary, language: string): string {
  return language === 'zh' ? gift.descriptionZh : gift.descriptionEn;
}

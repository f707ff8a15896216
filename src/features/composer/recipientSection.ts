import type { Recipient } from '@/api/generated/types.gen';

/** The props of each section of the Composer's recipient picker. */
export interface RecipientSectionProps {
  selected: Recipient | null;
  /** Stores the recipient and closes the picker. */
  onSelect(recipient: Recipient): void;
  onClose(): void;
}

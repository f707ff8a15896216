import type { LetterDetail } from '@/api/generated/types.gen';

/** What was sent with the letter. It is shown on the paper, which spaces its children. */
export function LetterAttachments(_props: { letter: LetterDetail }) {
  return <></>;
}

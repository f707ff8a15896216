import type { LetterDetail } from '@/api/generated/types.gen';
import { LetterGoods } from '@/features/goods/LetterGoods';
import { LetterEnvelope } from '@/features/redEnvelopes/LetterEnvelope';

/** What was sent with the letter. It is shown on the paper, which spaces its children. */
export function LetterAttachments({ letter }: { letter: LetterDetail }) {
  return (
    <>
      {letter.attachmentKinds.includes('envelope') && <LetterEnvelope letterId={letter.id} />}
      {letter.attachmentKinds.some((kind) => kind !== 'envelope') && <LetterGoods letter={letter} />}
    </>
  );
}

import { z } from 'zod';

import { type DraftContent, RecipientKind } from '@/api/generated/types.gen';
import { createTextElement } from '@/features/drafts/elements';

// A deep link can hold anything, so each unusable value is dropped by itself.
const paramsSchema = z.object({
  draftId: z.string().optional().catch(undefined),
  recipientKind: z.enum(RecipientKind).optional().catch(undefined),
  recipientId: z.guid().nullable().catch(null),
  recipientName: z.string().catch(''),
  text: z.string().catch(''),
  sendAt: z.iso.datetime({ offset: true }).nullable().catch(null),
});

/** Returns the draft that the route names, or the content that it prefills. */
export function parseComposerParams(params: unknown): { draftId?: string; content: Partial<DraftContent> } {
  const { draftId, recipientKind: kind, recipientId, recipientName: name, text, sendAt } = paramsSchema.parse(params);
  const needsId = kind === 'friend' || kind === 'intimateAccount';
  const recipient = kind && (recipientId || !needsId) ? { kind, id: needsId ? recipientId : null, name } : null;
  return { draftId, content: { recipient, sendAt, elements: [createTextElement(text)] } };
}

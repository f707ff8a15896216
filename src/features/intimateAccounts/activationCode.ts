import { ACTIVATION_CODE_LENGTH } from '@/api/generated/limits';
import { normalizeCode } from '@/lib/text';

const LINK_PATTERN = /\/activate\?code=([a-z0-9-]+)/i;

/** Returns the code in typed text, in an activation link, or in a pasted message that holds such a link. */
export function extractActivationCode(text: string): string | undefined {
  const code = normalizeCode(LINK_PATTERN.exec(text)?.[1] ?? text);
  return code.length === ACTIVATION_CODE_LENGTH ? code : undefined;
}

import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** Continues from the explanation on Steps, and answers the stand-in for the system prompt. */
export async function answerStepPrompt(page: Page, answer: 'Allow' | 'Don’t allow') {
  await getButton(page, /Continue|继续/).click();
  await getButton(page, answer).click();
}

import { enterSendTime, sendFromComposer } from '../support/composer';
import { expect, getButton, getText, test } from '../support/fixtures';
import { advanceClock, callApi, createDraft, createFriends } from '../support/server';

const MINUTE_MS = 60_000;

test('a letter scheduled 10 minutes ahead arrives with a push in the eleventh minute', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Put the kettle on.');
  const readerPage = await openApp(mei);
  const writerPage = await openApp(lena, `/compose?draftId=${draft.id}`);
  const sendAt = new Date(Math.ceil(Date.now() / MINUTE_MS + 10) * MINUTE_MS);
  await enterSendTime(writerPage, sendAt);
  await getButton(writerPage, 'Set the time').click();
  await sendFromComposer(writerPage);
  await getButton(writerPage, 'Done').click();
  await writerPage.getByRole('tab', { name: 'Scheduled' }).click();
  await expect(getText(writerPage, 'Put the kettle on.')).toBeVisible();

  await advanceClock({ seconds: Math.floor((sendAt.getTime() - Date.now()) / 1000) - 30 });
  expect((await callApi(mei, 'GET', '/mailbox')).items).toEqual([]);
  await advanceClock({ seconds: 31 });

  await expect(getText(readerPage, 'A letter from Lena has arrived')).toBeVisible();
  await expect(getText(readerPage, 'Put the kettle on.')).toBeVisible();
  const { deliveredAt } = await callApi(mei, 'GET', `/letters/${draft.id}`);
  expect(Date.parse(deliveredAt) - sendAt.getTime()).toBeGreaterThanOrEqual(0);
  expect(Date.parse(deliveredAt) - sendAt.getTime()).toBeLessThan(MINUTE_MS);
});

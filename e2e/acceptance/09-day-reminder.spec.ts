import { sendFromComposer } from '../support/composer';
import { expect, getButton, getText, test } from '../support/fixtures';
import { advanceClock, callApi, createFriends } from '../support/server';
import { getServerDate, getServerTime } from '../support/serverTime';

async function advanceClockTo(timestamp: string) {
  await advanceClock({ seconds: (Date.parse(timestamp) - (await getServerTime()).getTime()) / 1000 });
}

test('a reminder shows at 09:00 and opens a prefilled Composer', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const [today, tomorrow] = [await getServerDate(1), await getServerDate(2)];
  await advanceClockTo(`${today}T08:50:00Z`);
  const page = await openApp(lena, '/days');
  await getButton(page, 'Add your first day').click();
  await page.getByLabel('Title').fill('Mei’s birthday');
  await page.getByLabel('Date', { exact: true }).fill(tomorrow);
  await getButton(page, /^Who it’s for/).click();
  await page.getByRole('radio', { name: 'Mei' }).click();
  await page.getByRole('radio', { name: '1 day before' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Next up')).toBeVisible();
  const reminder = getButton(page, /^Mei’s birthday is tomorrow/);
  await expect(reminder).toBeHidden();

  await advanceClockTo(`${today}T09:00:00Z`);
  await reminder.click();

  await expect(getText(page, 'Dear Mei,')).toBeVisible();
  await sendFromComposer(page);
  const { items } = await callApi(lena, 'GET', '/mailbox/scheduled');
  expect(items).toMatchObject([{ recipientUser: { id: mei.userId }, sendAt: `${tomorrow}T08:00:00Z` }]);
});

import { getButton } from '../support/fixtures';
import { createImportantDay } from '../support/importantDays';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { createUser, getSampleLogin } from '../support/server';
import { getServerDate } from '../support/serverTime';

test('Days', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/days');
  await captureScreen(page, 'days/list');
  await getButton(page, /Dad retires/).click();
  await captureScreen(page, 'days/menu');
  await getButton(page, /^Edit/).click();
  await page.getByRole('switch', { name: 'Lunar calendar' }).click();
  await captureScreen(page, 'days/form');
  await getButton(page, /^Who it’s for/).click();
  await captureScreen(page, 'days/person');
  await getButton(page, 'Close').click();
  await getButton(page, /^Lunar month and day/).click();
  await captureScreen(page, 'days/lunar-picker');

  const chinesePage = await openApp(lena, '/days', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(chinesePage, 'days/list-dark-chinese-small');
  await getButton(chinesePage, '添加日子').click();
  await chinesePage.getByRole('switch', { name: '农历' }).click();
  await getButton(chinesePage, /^农历月日/).click();
  await captureScreen(chinesePage, 'days/lunar-picker-dark-chinese-small');
});

test('Days, empty and with notifications denied', async ({ openApp }) => {
  const ada = await createUser('Ada');
  const page = await openApp(ada, '/days');
  await captureScreen(page, 'days/empty');

  await createImportantDay(ada, {
    title: 'The day we first walked the whole coast path',
    date: await getServerDate(0),
  });
  await createImportantDay(ada, { title: 'Graduation', date: await getServerDate(-1500), repeat: 'none' });
  await page.evaluate(() => localStorage.setItem('preview.notificationPermission', 'denied'));
  await page.reload();
  await page.getByText('Next up').waitFor();
  await captureScreen(page, 'days/today-notifications-denied');
});

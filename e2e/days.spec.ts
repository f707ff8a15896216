import { expect, getButton, getText, test } from './support/fixtures';
import { createImportantDay } from './support/importantDays';
import { createUser } from './support/server';

test('a day changes to a lunar date and is then deleted', async ({ openApp }) => {
  const lena = await createUser('Lena');
  await createImportantDay(lena, { title: 'Mid-Autumn' });
  const page = await openApp(lena, '/days');

  await getButton(page, 'Options for Mid-Autumn').click();
  await getButton(page, /^Edit/).click();
  await page.getByRole('switch', { name: 'Lunar calendar' }).click();
  await getButton(page, /^Lunar month and day/).click();
  await page.getByRole('radiogroup', { name: 'Month' }).getByRole('radio', { name: '8' }).click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio', { name: '15' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, /· lunar 8\/15/).last()).toBeVisible();

  await getButton(page, 'Options for Mid-Autumn').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete “Mid-Autumn”?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(getText(page, 'No days to remember yet')).toBeVisible();
});

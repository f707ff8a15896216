import { getButton, getText } from '../support/fixtures';
import { openTab } from '../support/gallery';
import { captureScreen, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { getSampleLogin } from '../support/server';

test('The Moderator tab', async ({ openApp }) => {
  const [robin, rex] = [await getSampleLogin('Robin'), await getSampleLogin('Rex')];
  const authorPage = await openApp(rex, `/authors/${rex.userId}`);
  await getButton(authorPage, /Double your savings/).click();
  await captureScreen(authorPage, 'moderation/under-review');
  await captureScreen(await openApp(robin, '/moderator', { ...DARK, ...SMALL_PHONE }), 'moderation/queue-dark-small');

  const page = await openApp(robin, '/moderator');
  await captureScreen(page, 'moderation/queue');
  await getButton(page, 'Read the whole letter').click();
  await captureScreen(page, 'moderation/reported-letter');
  await getButton(page, 'Back').click();
  await openTab(page, 'Suspended');
  await captureScreen(page, 'moderation/empty');
  await openTab(page, 'Queue');
  await getButton(page, 'Suspend').first().click();
  await captureScreen(page, 'moderation/suspend');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await openTab(page, 'Decided');
  await getText(page, 'Lift suspension').waitFor();
  await captureScreen(page, 'moderation/decided');
  await getButton(page, 'Add a historical letter').click();
  await getButton(page, 'Add to Explore').click();
  await captureScreen(page, 'moderation/historical-letter-errors');

  await captureScreen(await openApp(rex, '/me'), 'moderation/suspension-notice');
});

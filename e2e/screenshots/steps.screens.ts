import { getButton } from '../support/fixtures';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { callApi, createUser, getSampleLogin } from '../support/server';
import { answerStepPrompt } from '../support/steps';

test('Steps', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/steps');
  await captureScreen(page, 'steps/introduction');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'steps/system-prompt');
  await getButton(page, 'Don’t allow').click();
  await captureScreen(page, 'steps/denied');
  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Allow').click();
  await page.getByLabel(/Rank 2, You/).waitFor();
  await captureScreen(page, 'steps/steps');
  await getButton(page, 'Sharing on').click();
  await page.getByRole('switch').click();
  await captureScreen(page, 'steps/sharing-off');
  await page.evaluate(() => sessionStorage.setItem('preview.stepAccess', 'notInstalled'));
  await page.reload();
  await captureScreen(page, 'steps/health-connect-missing');

  const smallPage = await openApp(lena, '/steps', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await answerStepPrompt(smallPage, 'Allow');
  await captureScreen(smallPage, 'steps/steps-dark-chinese-small');
  await captureScreen(await openApp(null, '/step-privacy', DARK), 'steps/rationale-dark');
});

test('Message rooms', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/rooms');
  await captureScreen(page, 'rooms/rooms');
  await getButton(page, /^Sunday walkers/).click();
  await captureScreen(page, 'rooms/chat');
  await getButton(page, /^Overslept/).click();
  await captureScreen(page, 'rooms/message-options');
  await getButton(page, 'Close').click();
  await getButton(page, 'Room details').click();
  await captureScreen(page, 'rooms/details');
  await getButton(page, 'Add friends').click();
  await captureScreen(page, 'rooms/add-friends');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Save me a slice.');
  await page.route('**/messages/*', (route) => route.abort());
  await getButton(page, 'Send').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'rooms/not-sent');

  const [room] = (await callApi(lena, 'GET', '/rooms')).items;
  const smallPage = await openApp(lena, `/rooms/${room.id}`, { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'rooms/chat-dark-chinese-small');
  await captureScreen(await openApp(lena, '/rooms/new'), 'rooms/new');
  await captureScreen(await openApp(await createUser('Ines'), '/rooms'), 'rooms/empty');
});

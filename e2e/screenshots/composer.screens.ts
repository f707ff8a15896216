import { addDays } from 'date-fns';

import { chooseRecipient, enterSendTime, getEditor, sendFromComposer, typeLetter } from '../support/composer';
import { expect, getButton, getText } from '../support/fixtures';
import { chooseFromLibrary, drawLoops, generateMedia } from '../support/media';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { advanceClock, callApi, createUser, getSampleLogin, sendLetter } from '../support/server';

test('Composer', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/compose');
  const captureSheet = async (buttonName: string | RegExp, name: string) => {
    await getButton(page, buttonName).click();
    await captureScreen(page, `composer/${name}`);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  };
  await captureScreen(page, 'composer/01-blank');
  await captureSheet(/^To: /, '02-recipient');

  await chooseRecipient(page, 'Mei');
  await typeLetter(page, 'Dear Mei,\nI’ve booked the train. ');
  await getButton(page, 'Style').click();
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type('Don’t tell Grandma');
  await captureScreen(page, 'composer/03-style');
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type(', I want to see her face. Here is the view I’m leaving behind for you.');
  await getButton(page, 'Style').click();
  await getButton(page, 'Photo').click();
  await chooseFromLibrary(page, generateMedia('photo', { scene: 'LAKE' }), generateMedia('photo', { scene: 'NIGHT' }));
  await getButton(page, 'Add a caption').first().click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('From my window');
  await captureScreen(page, 'composer/04-caption');
  await getButton(page, 'Save').click();
  await typeLetter(page, 'Save me a branch');
  await enterSendTime(page, new Date(Date.now() + 60_000));
  await captureScreen(page, 'composer/05-schedule-error');
  await page.getByRole('radio', { name: 'In a year' }).click();
  await captureScreen(page, 'composer/06-schedule');
  await getButton(page, 'Set the time').click();
  await captureScreen(page, 'composer/07-writing');

  await captureSheet(/^How it opens/, '08-trigger');
  await captureSheet('Change the stamp', '09-stationery');
  await captureSheet('Sticker', '10-stickers');
  await getButton(page, 'Sticker').click();
  await getButton(page, 'Blossom').click();
  await getButton(page, 'Handwrite').click();
  await drawLoops(page);
  await getButton(page, 'Add to letter').click();
  await getButton(page, 'Voice').click();
  await getButton(page, 'Start recording').click();
  await expect(getText(page, '0:02')).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Add to letter').click();
  await getButton(page, 'Video').click();
  await chooseFromLibrary(page, generateMedia('video'));
  await expect(getButton(page, 'Play video')).toBeInViewport();
  await captureScreen(page, 'composer/11-elements');
  await captureSheet('Arrange', '12-arrange');
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'composer/13-preview');
  await getButton(page, 'Back').click();
  await sendFromComposer(page);
  await captureScreen(page, 'composer/14-scheduled');
});

test('Drafts', async ({ openApp }) => {
  const [lena, sam] = [await getSampleLogin('Lena'), await getSampleLogin('Sam')];
  await sendLetter(lena, sam, 'Sam,\nGood luck on Thursday.', { sendAt: addDays(new Date(), 1), stamp: 'kite' });
  await callApi(sam, 'DELETE', `/friends/${lena.userId}`);
  await advanceClock({ days: 1, minutes: 1 });

  const page = await openApp(lena, '/drafts');
  await captureScreen(page, 'drafts/list');
  await getButton(page, /^Sam/).click();
  await captureScreen(page, 'drafts/undeliverable');
  await page.context().setOffline(true);
  await typeLetter(page, ' You will be brilliant.');
  await captureScreen(page, 'drafts/offline');

  const smallPage = await openApp(lena, '/drafts', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'drafts/list-dark-chinese-small');
  await getButton(smallPage, /^未来的我/).click();
  await captureScreen(smallPage, 'drafts/composer-dark-chinese-small');
  await getButton(smallPage, /^定时/).click();
  await captureScreen(smallPage, 'drafts/schedule-dark-chinese-small');

  const newcomer = await createUser('Ines');
  await captureScreen(await openApp(newcomer, '/drafts'), 'drafts/empty');
  await captureScreen(await openApp(newcomer, '/compose', SMALL_PHONE), 'drafts/composer-small');
  await captureScreen(await openApp(newcomer, '/compose?draftId=unknown'), 'drafts/missing');
});

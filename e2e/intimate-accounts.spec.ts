import { chooseRecipient, sendFromComposer, typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { createActivationCode, createIntimateAccount, handOverAccount } from './support/intimateAccounts';
import { chooseFromLibrary, expectImageLoaded, generateMedia } from './support/media';
import { advanceClock, createUser } from './support/server';
import { getServerDate } from './support/serverTime';

test('a heart shows on the other phone', async ({ openApp }) => {
  const [lena, sam] = [await createUser('Lena'), await createUser('Sam')];
  const accountPath = await createIntimateAccount(lena, 'partner', 'Sam');
  await handOverAccount(lena, sam, accountPath);
  const [lenaPage, samPage] = [await openApp(lena, accountPath), await openApp(sam, accountPath)];
  await expect(samPage.getByLabel('intimacy 0')).toBeVisible();

  await getButton(lenaPage, 'Send heart').click({ clickCount: 3 });

  await expect(samPage.getByLabel('intimacy 3')).toBeVisible();
  await expect(getText(lenaPage, '7 of 10 left today')).toBeVisible();
});

test('a scanned code hands over a photo, and an undo takes it back', async ({ openApp }) => {
  const [lena, dad] = [await createUser('Lena'), await createUser('Dad')];
  const accountPath = await createIntimateAccount(lena, 'parent', 'Dad');
  const lenaPage = await openApp(lena, accountPath);
  await getButton(lenaPage, 'Add entry').click();
  await getButton(lenaPage, /^Photo/).click();
  await getButton(lenaPage, 'Choose a photo').click();
  await chooseFromLibrary(lenaPage, generateMedia('photo'));
  await lenaPage.getByLabel('Caption (optional)').fill('The old pier');
  await expect(getButton(lenaPage, 'Change photo')).toBeEnabled();
  await getButton(lenaPage, 'Add to timeline').click();

  const dadPage = await openApp(dad, '/activate');
  await getButton(dadPage, 'Scan a QR code').click();
  const scanner = dadPage.getByLabel('Text of the QR code');
  await scanner.fill(`waxwing://activate?code=${await createActivationCode(lena, accountPath)}`);
  await scanner.press('Enter');
  await expectImageLoaded(dadPage.getByAltText('The old pier'));

  await getButton(lenaPage, 'Undo').click();
  await getButton(lenaPage, 'Undo activation').click();

  await expect(getText(dadPage, 'Nothing here')).toBeVisible();
});

test('a letter to a future child is read with its photo 18 years later', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const accountPath = await createIntimateAccount(lena, 'futureChild', 'Little Bean', await getServerDate(128));
  const lenaPage = await openApp(lena, '/compose');
  await chooseRecipient(lenaPage, 'Little Bean');
  await typeLetter(lenaPage, 'Before we have met');
  await getButton(lenaPage, 'Photo').click();
  await chooseFromLibrary(lenaPage, generateMedia('photo'));
  await expect(getText(lenaPage, '1 of 9 photos')).toBeVisible();
  await sendFromComposer(lenaPage);

  await advanceClock({ days: 18 * 365.25 });
  const code = await createActivationCode(lena, accountPath);
  const childPage = await openApp(await createUser('Ada'), `/activate?code=${code}`);
  await getButton(childPage, 'Activate').click();
  await getButton(childPage, /Unread · photo/).click();
  await getButton(childPage, 'Break the seal').click();

  await expect(getText(childPage, 'Before we have met')).toBeVisible();
  await expectImageLoaded(childPage.getByAltText(/^Photo/));
});

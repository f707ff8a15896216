import { expect, getButton, getText, test } from './support/fixtures';
import { chooseFromLibrary, expectImageLoaded, generateMedia } from './support/media';
import { createActivationCode, createIntimateAccount, handOverAccount } from './support/people';
import { createUser } from './support/server';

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

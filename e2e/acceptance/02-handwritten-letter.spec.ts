import { chooseRecipient, sendFromComposer } from '../support/composer';
import { expect, getButton, test } from '../support/fixtures';
import { drawLoops, expectImageLoaded } from '../support/media';
import { createFriends } from '../support/server';

test('a handwritten letter reaches a friend unread', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const writerPage = await openApp(lena);
  await getButton(writerPage, 'Write a letter').click();
  await chooseRecipient(writerPage, 'Mei');
  await getButton(writerPage, 'Handwrite').click();
  await drawLoops(writerPage);
  await getButton(writerPage, 'Add to letter').click();
  await expect(getButton(writerPage, 'Remove Handwriting')).toBeVisible();

  await sendFromComposer(writerPage);

  const readerPage = await openApp(mei);
  const row = getButton(readerPage, /^Lena/);
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();
  await row.click();
  await getButton(readerPage, 'Break the seal').click();
  await expectImageLoaded(readerPage.getByAltText('Handwriting'));
});

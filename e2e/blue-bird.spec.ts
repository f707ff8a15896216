import { expect, getButton, getText, test } from './support/fixtures';
import { completeCheckout } from './support/payments';
import { callApi, createUser } from './support/server';

test('a worry is answered and rewarded, and the reward is claimed', async ({ openApp }) => {
  const [lena, mei] = [await createUser('Lena'), await createUser('Mei')];
  const authorPage = await openApp(lena, '/blue-bird');
  await getButton(authorPage, 'Post worry').click();
  await authorPage.getByLabel('What’s on your mind?').fill('How do grown-ups make friends?');
  await getButton(authorPage, 'Post anonymously').click();
  await expect(getText(authorPage, 'We’ll let you know when someone answers.')).toBeVisible();

  const readerPage = await openApp(mei, '/blue-bird');
  await getButton(readerPage, 'Answer').click();
  await readerPage.getByLabel('Write an answer').fill('Join the same class every week.');
  await getButton(readerPage, 'Send answer').click();

  await getButton(authorPage, 'Say thanks').click();
  await getButton(authorPage, 'Red envelope').click();
  await authorPage.getByRole('radio', { name: '¥5.20' }).click();
  await getButton(authorPage, /^Continue/).click();
  await completeCheckout(authorPage, 'Pay');
  await getButton(readerPage, 'Claim red envelope').click();

  await expect(getText(readerPage, 'Thanked by the author')).toBeVisible();
  await expect.poll(async () => (await callApi(mei, 'GET', '/wallet')).balanceCents).toBe(520);
  await expect(readerPage.getByText('Lena')).toHaveCount(0);
});

import { enterSendTime } from '../support/composer';
import { expect, getButton, test } from '../support/fixtures';
import { createUser } from '../support/server';

test('a time 2 minutes ahead cannot be saved', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/compose');

  await enterSendTime(page, new Date(Date.now() + 2 * 60_000));

  await expect(page.getByRole('alert')).toHaveText('Pick a time at least 5 minutes from now.');
  await expect(getButton(page, 'Set the time')).toBeDisabled();
});

import { expect, getButton, getText, test } from '../support/fixtures';
import { createPost, openTab, sendReport } from '../support/gallery';
import { callApi, createUser } from '../support/server';

const COMMENT = 'Buy my pens at half price';

test('a comment that three users report is hidden and joins the moderator queue', async ({ openApp }) => {
  const [lena, rex] = [await createUser('Lena'), await createUser('Rex')];
  const postPath = `/posts/${await createPost(lena, 'To the ferry crew\nThank you for the tea.')}`;
  await callApi(rex, 'POST', `${postPath}/comments`, { text: COMMENT });

  for (const nickname of ['Mei', 'Jonas', 'Amara']) {
    const page = await openApp(await createUser(nickname), postPath);
    await getButton(page, 'More about the comment by Rex').click();
    await sendReport(page, 'Spam or a scam');
    await expect(getText(page, 'A moderator will take a look')).toBeVisible();
    await page.close();
  }

  const readerPage = await openApp(lena, postPath);
  await expect(getText(readerPage, 'No comments yet')).toBeVisible();

  const moderatorPage = await openApp(await createUser('Robin', 'moderator'));
  await openTab(moderatorPage, 'Moderate');
  await expect(getText(moderatorPage, COMMENT)).toBeVisible();
  await expect(getText(moderatorPage, 'Comment · 3 reports')).toBeVisible();
  await expect(getText(moderatorPage, 'Hidden')).toBeVisible();
});

import { getButton } from '../support/fixtures';
import { createIntimateAccount, handOverAccount, submitActivationCode } from '../support/intimateAccounts';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { advanceClock, callApi, createUser, getSampleLogin } from '../support/server';
import { getServerDate } from '../support/serverTime';

test('Intimate accounts', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/intimate-accounts');
  await captureScreen(page, 'intimate/list');
  await getButton(page, /^Sam/).click();
  await captureScreen(page, 'intimate/partner');
  await getButton(page, 'Back').click();
  await getButton(page, /^Little Bean/).click();
  await captureScreen(page, 'intimate/future-child');
  await getButton(page, 'Activation code').click();
  await captureScreen(page, 'intimate/code-explanation');
  await getButton(page, 'Create a code').click();
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'intimate/code');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add entry').click();
  await captureScreen(page, 'intimate/add-entry');
  await getButton(page, 'Names we’re trying out').click();
  await captureScreen(page, 'intimate/note');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add entry').click();
  await getButton(page, /^Photo/).click();
  await captureScreen(page, 'intimate/photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Edit account').click();
  await page.getByLabel('Due date', { exact: true }).fill(await getServerDate(365));
  await captureScreen(page, 'intimate/form-due-date-error');

  const chinesePage = await openApp(lena, '/intimate-accounts', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await getButton(chinesePage, /^Sam/).click();
  await captureScreen(chinesePage, 'intimate/partner-dark-chinese-small');
  await getButton(chinesePage, '返回').click();
  await getButton(chinesePage, /^Little Bean/).click();
  await captureScreen(chinesePage, 'intimate/future-child-dark-chinese-small');
});

test('Intimate account states', async ({ openApp }) => {
  const [ada, bo] = [await createUser('Ada'), await createUser('Bartholomew Featherstonehaugh')];
  const page = await openApp(ada, '/intimate-accounts');
  await captureScreen(page, 'intimate/list-empty');
  await getButton(page, 'I have a code').click();
  await submitActivationCode(page, 'K7QM-42XD');
  await page.getByText(/doesn’t match any account/).waitFor();
  await captureScreen(page, 'intimate/activate-wrong-code');

  const partnerPath = await createIntimateAccount(ada, 'partner', bo.nickname);
  await page.goto(partnerPath);
  await captureScreen(page, 'intimate/partner-not-activated');
  await handOverAccount(ada, bo, partnerPath);
  await callApi(bo, 'POST', `${partnerPath}/close`);
  await page.getByText(/This account is closed/).waitFor();
  await captureScreen(page, 'intimate/closed-with-undo');

  const childPath = await createIntimateAccount(ada, 'futureChild', 'Sprout', await getServerDate(2));
  await advanceClock({ days: 5 });
  await captureScreen(await openApp(ada, childPath), 'intimate/child-offer');
});

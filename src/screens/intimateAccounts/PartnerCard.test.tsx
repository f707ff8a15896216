import { fireEvent, screen } from '@testing-library/react-native';

import { useIntimateAccount } from '@/features/intimateAccounts/queries';
import { createProfile, createUser } from '@test/factories';
import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { PartnerCard } from './PartnerCard';

const ACCOUNT = { id: 'a1', kind: 'partner', name: 'Sam', isOwner: true, otherParty: createUser(), intimacy: 40 };

function ConnectedCard() {
  const { data } = useIntimateAccount(ACCOUNT.id);
  return data && <PartnerCard account={data} />;
}

async function sendHeart({ reply, remainingHeartCount = 5 }) {
  installFakeApi({
    'GET /me': createProfile(),
    'GET /intimate-accounts/a1': { ...ACCOUNT, remainingHeartCount },
    'POST /intimate-accounts/a1/hearts': () => reply,
  });
  renderWithProviders(<ConnectedCard />);
  fireEvent.press(await screen.findByRole('button', { name: 'Send heart' }));
}

it('shows a heart before the server answers', async () => {
  await sendHeart({ reply: new Promise(() => {}) });

  expect(await screen.findByText('41')).toBeOnTheScreen();
});

it('disables the button after the last heart of the day', async () => {
  await sendHeart({ reply: new Promise(() => {}), remainingHeartCount: 1 });

  await screen.findByText('All sent. More hearts tomorrow');
  expect(screen.getByRole('button', { name: 'Send heart' })).toBeDisabled();
});

it('rolls back a refused heart', async () => {
  await sendHeart({ reply: new ErrorReply(409, 'heart_limit_reached', { limit: 10 }) });

  await screen.findByText(/sent today’s 10 hearts/);
  expect(screen.getByText('40')).toBeOnTheScreen();
});

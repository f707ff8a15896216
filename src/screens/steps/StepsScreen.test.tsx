import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { createFakeStepStore } from '@test/fakeStepStore';
import { renderWithProviders } from '@test/renderWithProviders';

import { StepsScreen } from './StepsScreen';

function renderSteps(storeOverrides) {
  const stepStore = createFakeStepStore(storeOverrides);
  installFakeApi({ 'GET /steps/ranking': createPage([]) });
  renderWithProviders(<StepsScreen />, { stepStore });
  return stepStore;
}

it('says that friends will see the count before the system prompt', async () => {
  const stepStore = renderSteps();

  expect(await screen.findByText('Friends will see your count')).toBeOnTheScreen();
  expect(stepStore.requestAccess).not.toHaveBeenCalled();
});

it('offers Health Connect when it is missing or outdated', async () => {
  const stepStore = renderSteps({ getAvailability: async () => 'notInstalled' });

  fireEvent.press(await screen.findByRole('button', { name: 'Get Health Connect' }));

  await waitFor(() => expect(stepStore.openSettings).toHaveBeenCalled());
});

it('names the cause when the health store cannot be read', async () => {
  renderSteps({ getAvailability: () => Promise.reject(new Error('service is updating')) });

  expect(await screen.findByText(/step count couldn’t be read/)).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { QrScannerView } from './QrScannerView';

function renderScanner(isPermitted, onScan = jest.fn()) {
  const qrScanner = {
    requestPermission: async () => isPermitted,
    Viewfinder: (props) => <View testID="viewfinder" {...props} />,
  };
  renderWithProviders(<QrScannerView onScan={onScan} />, { qrScanner });
}

it('reports a code once while it stays in view', async () => {
  const onScan = jest.fn();
  renderScanner(true, onScan);
  const viewfinder = await screen.findByTestId('viewfinder');

  fireEvent(viewfinder, 'scan', 'code');
  fireEvent(viewfinder, 'scan', 'code');

  expect(onScan).toHaveBeenCalledTimes(1);
});

it('points to Settings when the camera is denied', async () => {
  renderScanner(false);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

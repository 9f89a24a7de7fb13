import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import { GIG_RECORDS } from '@/test/fixtures/songs';
import { flushPromises } from '@/test/helpers/flushPromises';
import { renderApp } from '@/test/helpers/renderApp';
import { openTab, pressButton } from '@/test/helpers/ui';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await act(flushPromises);
}

it('ends save mode and stays on the tab', async () => {
  await renderApp();
  await pressButton('Mémoriser');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Setlist' })).toBeVisible();
});

it('closes the stage view', async () => {
  await renderApp(GIG_RECORDS);
  await pressButton(/^Vue scène/);

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Simple' })).toBeVisible();
});

it('closes a dialog, whose own window receives the press', async () => {
  await renderApp();
  await openTab('Setlist');
  await pressButton('Emplacement 1, Vide');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Nom du morceau')).toBeNull();
});

it('is enabled on the native sheet', async () => {
  await renderApp();

  await pressButton(/^Signature/);

  expect(screen.getByTestId('bottom-sheet')).toHaveProp('enablePanDownToClose', true);
});

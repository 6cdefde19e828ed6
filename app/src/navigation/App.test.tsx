import { render, screen, userEvent } from '@testing-library/react-native';

import { http } from '@/lib/http';
import { queryClient } from '@/lib/query-client';

import { App } from './App';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const user = { id: 'first', email: 'first@example.com', displayName: 'First', aiConsent: false };
const answers = {
  '/auth/options': { googleClientIds: {} },
  '/auth/signup': { token: 'secret', user, isNewUser: true },
  '/me': user,
  '/me/campfire-stake': { hostedCount: 0, othersEntryCount: 0, shownPhotoIds: [] },
  '/photos': { photos: [], deletedIds: [], cursor: '1', more: false },
};

beforeAll(() => {
  // Query timers would keep Jest waiting.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  http.defaults.adapter = async (config) => ({ status: 200, data: answers[config.url], config });
});

const PATIENCE = { timeout: 30_000 };
const press = async (testId) => userEvent.press(await screen.findByTestId(testId, {}, PATIENCE));

test('the phone app goes from Welcome through sign-up to Photos, and out again', async () => {
  await render(<App />);
  await press('show-sign-up');
  await userEvent.paste(screen.getByTestId('name-input'), user.displayName);
  await userEvent.paste(screen.getByTestId('email-input'), user.email);
  await userEvent.paste(screen.getByTestId('password-input'), 'a long enough password');
  await press('sign-up');
  await press('consent-not-now');
  expect(await screen.findByText('No photos yet', {}, PATIENCE)).toBeOnTheScreen();

  await press('tab-settings');
  await press('sign-out');
  await press('confirm-action');
  expect(await screen.findByTestId('sign-in', {}, PATIENCE)).toBeOnTheScreen();
}, 180_000);

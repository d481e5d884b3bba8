import { CodedError } from '@farhop/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createFakeServices, TEST_ACCESS_TOKEN } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { ConnectionError } from '../lib/backend/connectionError';

const ORDER_LINK = `https://farhop.example/esim#${TEST_ACCESS_TOKEN}`;

async function renderRecovery() {
  const services = createFakeServices();
  const functions = {
    requestOrderLinks: jest.fn().mockResolvedValue({}),
    redeemToken: jest.fn().mockResolvedValue({ result: 'refused' }),
  };
  Object.assign(services.backend.functions, functions);
  await renderStack(services, { name: 'RecoverLinks' });
  return functions;
}

function requestLinks(email: string) {
  fireEvent.changeText(screen.getByLabelText('The address you ordered with'), email);
  fireEvent.press(screen.getByRole('button', { name: 'E-mail me a new link' }));
}

it('requests links for the trimmed address, and does not reveal whether it has orders', async () => {
  const { requestOrderLinks } = await renderRecovery();

  requestLinks(' name@example.com ');

  expect(await screen.findByText(/^If name@example.com has a current eSIM/)).toBeOnTheScreen();
  expect(requestOrderLinks.mock.calls).toEqual([[{ email: 'name@example.com' }]]);
});

it('refuses an invalid address without a request', async () => {
  const { requestOrderLinks } = await renderRecovery();

  requestLinks('name@example');

  expect(await screen.findByText(/^Check this address/)).toBeOnTheScreen();
  expect(requestOrderLinks).not.toHaveBeenCalled();
});

it.each([
  [new CodedError('rateLimited', 'Limit reached'), /try again in an hour/],
  [new ConnectionError('No response'), /Check your connection/],
])('explains "%s" and keeps the address', async (error, expectedMessage) => {
  const { requestOrderLinks } = await renderRecovery();
  requestOrderLinks.mockRejectedValue(error);

  requestLinks('name@example.com');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('name@example.com')).toBeOnTheScreen();
});

it('returns to the form for another address', async () => {
  await renderRecovery();
  requestLinks('name@example.com');

  fireEvent.press(await screen.findByRole('button', { name: 'Try another address' }));

  expect(await screen.findByDisplayValue('name@example.com')).toBeOnTheScreen();
});

it('opens a link that is entered with text around it', async () => {
  const { redeemToken } = await renderRecovery();

  fireEvent.changeText(screen.getByLabelText('Order link'), `Here it is: ${ORDER_LINK} Enjoy!`);

  await waitFor(() => expect(redeemToken).toHaveBeenCalledWith({ accessToken: TEST_ACCESS_TOKEN }));
});

it('opens a link from the clipboard', async () => {
  const { redeemToken } = await renderRecovery();
  jest.mocked(getStringAsync).mockResolvedValueOnce(ORDER_LINK);

  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));

  await waitFor(() => expect(redeemToken).toHaveBeenCalledWith({ accessToken: TEST_ACCESS_TOKEN }));
});

it('explains a pasted link that is cut off', async () => {
  await renderRecovery();
  jest.mocked(getStringAsync).mockResolvedValueOnce(ORDER_LINK.slice(0, -5));

  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));

  expect(await screen.findByText(/isn’t a whole order link/)).toBeOnTheScreen();
});

import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

it('passes the text as the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.share('See https://farhop.example/esim#token');

  expect(share).toHaveBeenCalledWith({ message: 'See https://farhop.example/esim#token' });
});

it('rejects when the system does not open the sheet', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(shareSheet.share('text')).rejects.toThrow('No activity');
});

import { Linking } from 'react-native';

import { createExpoDialer } from './dialer';

describe('createExpoDialer', () => {
  it.each([
    ['2222', 'tel:2222'],
    ['(555) 010-01.99', 'tel:5550100199'],
    ['+44 (0)20 7946 0999', 'tel:+442079460999'],
    ['020 7946 0999,12#', 'tel:02079460999,12%23'],
  ])('opens %s as %s', async (phoneNumber, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await createExpoDialer().dialNumber(phoneNumber);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });
});

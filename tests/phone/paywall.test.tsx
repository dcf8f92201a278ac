import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';

import { fill, find, press } from './support/controls';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => {
  const { nativeBilling } = require('../support/billing/native-billing');
  const { store, nativeModule } = nativeBilling(require('react-native').Platform.OS);
  nativeModule.deepLinkToSubscriptionsAndroid = jest.fn();
  return {
    __esModule: true,
    default: nativeModule,
    getNativeModule: () => nativeModule,
    NATIVE_ERROR_CODES: {},
    store,
  };
});

const { store, default: nativeModule } = require('../../node_modules/expo-iap/build/ExpoIapModule');

const returnToForeground = () =>
  act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('active');
    }
  });

test('a purchase at the store’s price carries the action on, and is checked on return', async () => {
  renderRouter('src/app');
  await press('Inspector profiles');
  await press('New inspector');
  await fill({ 'Inspector name': 'Dana Ortiz' });
  await press('Save');
  await find('button', /Dana Ortiz/);

  await press('New inspector');
  await press('Monthly', 'radio');
  await screen.findByText(/Free trial for 7 days, then 11,99 € a month/);
  await find('link', 'Terms of use');
  expect(screen.queryByText(/Nothing is charged/)).toBeNull();
  await press('Purchase');
  await screen.findByLabelText('Inspector name');
  expect(store.purchases).toMatchObject([{ productId: 'pro_monthly' }]);

  await press('Back');
  await press('Back');
  await press('Settings');
  await press('Manage subscription');
  const opener =
    Platform.OS === 'ios' ? Linking.openURL : nativeModule.deepLinkToSubscriptionsAndroid;
  expect(opener).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Simulated store')).toBeNull();

  store.hold('pro_yearly');
  await returnToForeground();
  await screen.findByText('Pro · Yearly');
});

import { Linking, Platform } from 'react-native';

import publisher from '../../publisher.json';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

/** The web pages that the app leads to. `privacy` is null until there is one. */
export const ADDRESSES = {
  privacy: publisher.privacyUrl,
  terms: publisher.termsUrl[store],
  subscriptions: publisher.subscriptionsUrl[store],
};

/** Hands an address to the system. Rejects if no app takes it. */
export function openLink(url) {
  return Linking.openURL(url);
}

import { fakeSystem } from '../testing/fakeSystem';

export const { ADDRESSES } = jest.requireActual('../links');

export async function openLink(url) {
  if (!fakeSystem.hasBrowser) {
    throw new Error('No app takes the address');
  }
  fakeSystem.openedLinks.push(url);
}

import { fakeSystem } from '../testing/fakeSystem';

export function deviceLanguage(supported) {
  return supported.includes(fakeSystem.language) ? fakeSystem.language : 'en';
}

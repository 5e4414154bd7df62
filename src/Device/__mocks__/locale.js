import { fakeSystem } from '../testing/fakeSystem';

export function deviceLanguage(supported) {
  return supported.includes(fakeSystem.language) ? fakeSystem.language : 'en';
}

export function deviceRegion() {
  return { country: 'GB', uses24Hours: true };
}

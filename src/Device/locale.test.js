import { startPhone } from './testing/Native/startPhone';

function localeOf(languageTag) {
  const [languageCode, countryCode] = languageTag.split('-');
  return { languageTag, languageCode, countryCode, isRTL: false };
}

test.each([
  [['de-AT'], 'de'],
  [['pt-BR', 'es-MX', 'en-US'], 'es'],
  [['ja-JP'], 'en'],
])('%j gives %s', (preferred, language) => {
  startPhone('ios', {
    RNLocalize: { getLocales: () => preferred.map(localeOf) },
  });

  expect(require('./locale').deviceLanguage(['de', 'en', 'es'])).toBe(language);
});

test.each([
  ['GB', 'GB'],
  ['', undefined],
])('the region %j gives %j', (reported, country) => {
  startPhone('ios', {
    RNLocalize: { getCountry: () => reported, uses24HourClock: () => true },
  });

  expect(require('./locale').deviceRegion()).toEqual({
    country,
    uses24Hours: true,
  });
});

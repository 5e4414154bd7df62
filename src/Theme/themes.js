// The iOS system greys and one purple, darkened or lightened until every text
// colour has a contrast of 4.5:1 on every ground. Green, amber and red are
// kept for verdicts and errors.

export const LIGHT = {
  dark: false,
  colors: {
    background: '#F2F2F7',
    surface: '#FFFFFF',
    fill: '#E9E9EE',
    separator: '#D1D1D6',
    muted: '#8E8E93',
    text: '#000000',
    secondaryText: '#5E5E63',
    accent: '#8231B3',
    accentFill: '#F4EAFA',
    onAccent: '#FFFFFF',
    inTune: '#17702E',
    inTuneFill: '#DFF3E4',
    near: '#945300',
    // Amber is brown once it is dark enough for text, so marks have their own.
    nearMark: '#D47700',
    off: '#C70014',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
};

export const DARK = {
  dark: true,
  colors: {
    background: '#000000',
    surface: '#1C1C1E',
    fill: '#2C2C2E',
    separator: '#3A3A3C',
    muted: '#8E8E93',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    accent: '#D28BFA',
    accentFill: '#2E2038',
    onAccent: '#000000',
    inTune: '#30D158',
    inTuneFill: '#16331F',
    near: '#FFB340',
    nearMark: '#FFB340',
    off: '#FF7069',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

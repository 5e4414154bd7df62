import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { name } from '../app.json';
import '../index';
import i18next from '../src/Translations';

// As on phones, so that a hidden tab can't take the keyboard's focus.
enableScreens();

// Screen readers choose their voice by the page's language.
i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

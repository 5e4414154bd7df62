import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import '../index';
import i18next from '../src/Translations';

// Screen readers choose their voice by the page's language.
i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

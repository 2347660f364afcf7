import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {useEffect, useState} from 'react';
import {I18nextProvider, initReactI18next} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform, useSettings} from '../services';
import {languages} from './languages';

const styles = StyleSheet.create({
  fill: {flex: 1},
});

const resources = Object.fromEntries(
  Object.entries(languages).map(([code, translation]) => [code, {translation}]),
);

// The region is kept, since it decides how dates and numbers are written.
const spokenLocale = (locale) =>
  locale.split('-')[0] in languages ? locale : 'en';

function createTranslator(locale) {
  const translator = createInstance().use(initReactI18next);
  translator.init({
    resources,
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return translator;
}

/** Speaks the language chosen in Settings, or else the device's. */
export function LanguageProvider({children}) {
  const platform = usePlatform();
  const [settings] = useSettings();
  const locale = spokenLocale(settings.locale ?? platform.language);
  const [translator] = useState(() => createTranslator(locale));

  useEffect(() => {
    if (translator.language !== locale) translator.changeLanguage(locale);
  }, [translator, locale]);

  return (
    <I18nextProvider i18n={translator}>
      <View lang={locale} style={styles.fill}>
        {children}
      </View>
    </I18nextProvider>
  );
}

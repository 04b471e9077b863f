import { createInstance, type i18n } from 'i18next';
import { account } from './en/account';
import { common } from './en/common';
import { documents } from './en/documents';
import { drafting } from './en/drafting';
import { tickets } from './en/tickets';

const translation = {
  ...common,
  ...account,
  ...drafting,
  ...tickets,
  documents,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React Native shows text as text, and the PDF escapes its own.
    interpolation: { escapeValue: false },
  });
  return translator;
}

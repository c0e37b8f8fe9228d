import { en, es, registerTranslation } from 'react-native-paper-dates';
import { useLanguage } from '@/i18n';

registerTranslation('en', en);
registerTranslation('es', es);

/** A locale for which the pickers have their own words. */
export function usePickerLocale(): string {
  return useLanguage();
}

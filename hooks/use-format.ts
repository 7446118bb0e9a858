import { getFormats, type Formats } from '@/lib/format/formats';

import { useLanguage } from './use-language';

export function useFormat(): Formats {
  const { language, locale } = useLanguage();
  return getFormats(language, locale);
}

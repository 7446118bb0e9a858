import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { LanguageContext } from '@/hooks/use-language';
import { I18N_INSTANCES } from '@/lib/i18n/instances';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

function HebrewProvider({ children }) {
  return (
    <I18nextProvider i18n={I18N_INSTANCES.he}>
      <LanguageContext value={{ language: 'he', locale: 'he-IL' }}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

function renderInHebrew(element) {
  render(element, { wrapper: HebrewProvider });
}

test('each line of a Hebrew text starts with a right-to-left character', () => {
  renderInHebrew(<Text>{'PDF מוכן\nשלום'}</Text>);

  expect(screen.toJSON().children).toEqual(['\u200FPDF מוכן\nשלום']);
});

test('a search field keeps typed text while its value has not caught up', () => {
  renderInHebrew(<SearchField label="Search" value="" onChange={() => {}} />);
  fireEvent.changeText(screen.getByLabelText('Search'), 'oak');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('oak');
});

test('a search field shows a value that its owner sets', () => {
  renderInHebrew(<SearchField label="Search" value="oak" onChange={() => {}} />);
  screen.rerender(<SearchField label="Search" value="" onChange={() => {}} />);

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

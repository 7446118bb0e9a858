import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useCurrentUser } from '@/hooks/use-account';

const SUGGESTIONS_BY_ROLE = {
  admin: [
    { name: 'overdue', icon: 'alert-circle-outline' },
    { name: 'dueThisWeek', icon: 'calendar-outline' },
    { name: 'decisions', icon: 'hourglass-outline' },
    { name: 'owed', icon: 'receipt-outline' },
    { name: 'teamHours', icon: 'stopwatch-outline' },
    { name: 'importLink', icon: 'help-circle-outline' },
  ],
  member: [
    { name: 'ownTasks', icon: 'checkbox-outline' },
    { name: 'lateOrders', icon: 'cube-outline' },
    { name: 'decisions', icon: 'hourglass-outline' },
    { name: 'ownHours', icon: 'stopwatch-outline' },
    { name: 'nextCall', icon: 'videocam-outline' },
    { name: 'importLink', icon: 'help-circle-outline' },
  ],
  client: [
    { name: 'clientProgress', icon: 'home-outline' },
    { name: 'clientDecisions', icon: 'hourglass-outline' },
    { name: 'clientDeliveries', icon: 'cube-outline' },
    { name: 'clientBalance', icon: 'receipt-outline' },
    { name: 'nextCall', icon: 'videocam-outline' },
    { name: 'clientPayment', icon: 'help-circle-outline' },
  ],
} as const;

interface SuggestionsProps {
  onSelect: (question: string) => void;
}

function useSuggestions() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return SUGGESTIONS_BY_ROLE[role].map(({ name, icon }) => ({
    icon,
    question: t(`assistant.suggestions.${name}`),
  }));
}

export function SuggestionList({ onSelect }: SuggestionsProps) {
  const { t } = useTranslation();
  const suggestions = useSuggestions();

  return (
    <Section title={t('assistant.suggestionsTitle')}>
      <RowGroup>
        {suggestions.map(({ question, icon }) => (
          <ListRow key={question} icon={icon} title={question} onPress={() => onSelect(question)} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SuggestionChips({ onSelect, disabled }: SuggestionsProps & { disabled: boolean }) {
  const suggestions = useSuggestions();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ question }) => (
        <Chip
          key={question}
          label={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});

import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/flex';
import { TextField } from '@/components/ui/text-field';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { matchesSearch } from '@/lib/format/search';
import type { ItemFormValues } from '@/lib/items/item-form';
import { selectVendorNames } from '@/store/items/selectors';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

interface VendorFieldProps {
  control: Control<ItemFormValues>;
  /** Called after the return key or a suggestion is pressed. */
  onComplete: () => void;
}

/** Suggests the studio's vendors, because exports group and filter items by the vendor's name. */
export function VendorField({ control, onComplete }: VendorFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'vendor' });
  const { value, onChange } = field;
  const query = value.trim();

  function selectVendor(vendorName: string) {
    onChange(vendorName);
    onComplete();
  }

  return (
    <Column gap="xs">
      <TextField
        control={control}
        name="vendor"
        kind="name"
        label={t('items.fields.vendor')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onComplete}
      />
      {fieldState.isDirty && query.length >= MIN_QUERY_LENGTH && (
        <VendorSuggestions query={query} onSelect={selectVendor} />
      )}
    </Column>
  );
}

interface VendorSuggestionsProps {
  query: string;
  onSelect: (vendorName: string) => void;
}

function VendorSuggestions({ query, onSelect }: VendorSuggestionsProps) {
  const vendorNames = useStoreSelector(selectVendorNames);
  const matchingNames = vendorNames.filter((name) => matchesSearch(query, name));
  if (matchingNames.length === 0 || matchingNames.includes(query)) return null;

  return (
    <Row wrap>
      {matchingNames.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </Row>
  );
}

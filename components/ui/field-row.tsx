import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './flex';

const MIN_FIELD_WIDTH = 132;

/** Fields side by side. They stack when large text or a narrow screen leaves too little room. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row wrap gap="md" align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>
            {field}
          </View>
        ))}
    </Row>
  );
}

import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

export type OptionValue = string | number | boolean | null;

/** One choice of a chip group, segmented control or select. */
export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line in a select. It is searched too. */
  description?: string;
  /** Text that a select searches but does not show. */
  keywords?: string;
  icon?: IconName;
  /** A picture or avatar, in a select. */
  leading?: ReactNode;
  /** Follows the label of a chip. */
  count?: number;
}

export interface ChoiceProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

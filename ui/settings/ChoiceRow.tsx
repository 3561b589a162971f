import { useState } from 'react';

import { ChoiceSheet } from '../ChoiceSheet';
import type { IconName } from '../Icon';
import type { SwitcherProps } from '../PillSwitcher';
import { Row } from '../Row';

/** A row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  ...choice
}: SwitcherProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <Row icon={icon} label={choice.label} value={chosen?.label} onPress={() => setIsOpen(true)} />
      <ChoiceSheet {...choice} visible={isOpen} onDismiss={() => setIsOpen(false)} />
    </>
  );
}

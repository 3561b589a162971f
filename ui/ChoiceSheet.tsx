import type { SwitcherProps } from './PillSwitcher';
import { CheckRow } from './Row';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends SwitcherProps<Value> {
  visible: boolean;
  subtitle?: string;
  onDismiss: () => void;
}

/** A sheet of options, titled `label`, that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} title={label} padded={false}>
      {options.map((option) => (
        <CheckRow
          key={option.value}
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => {
            sheetProps.onDismiss();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}

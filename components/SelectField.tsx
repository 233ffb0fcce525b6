import type { ReactElement } from 'react';
import { Body, Column } from '../theme';
import { Field, FieldFrame, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

export function SelectField({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & OptionPickerProps): ReactElement {
  const selectedOption = options.find(option => option.value === value);
  return (
    <Field {...fieldProps}>
      <OptionPicker
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      >
        <FieldFrame
          $hasError={fieldProps.isInvalid || Boolean(fieldProps.error)}
        >
          <Column $fill>
            <Body numberOfLines={1}>{selectedOption?.label ?? value}</Body>
          </Column>
          <Icon name="menu-down" size={20} />
        </FieldFrame>
      </OptionPicker>
    </Field>
  );
}

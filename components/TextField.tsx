import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { fonts, metrics, type FontName } from '../theme';
import { Field, FieldFrame, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

/** A themed input without a frame, for composite fields. */
export const BareInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.textSecondary,
  keyboardAppearance: theme.name,
}))<{ $font?: FontName }>`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 96 : metrics.touchTarget)}px;
  padding: 10px 0;
  outline-width: 0;
  outline-style: solid;
  font-family: ${({ $font = 'regular' }) => fonts[$font]};
  font-size: 17px;
  color: ${({ theme }) => theme.colors.text};
`;

type Props = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    font?: FontName;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid,
  fill,
  icon,
  font,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      fill={fill}
    >
      <FieldFrame
        $isFocused={isFocused}
        $hasError={isInvalid || Boolean(error)}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <BareInput
          aria-label={label}
          cursorColor={colors.accentText}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          $font={font}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
}

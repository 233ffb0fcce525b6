import {
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { FormSheet } from './FormSheet';
import { useTextForm } from './useTextForm';

type Props = {
  title: string;
  subtitle?: string;
  field: ComponentProps<typeof TextField>;
  initialValue?: string;
  schema: ZodType<string, string>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
};

/** A sheet that asks for one text value. */
export function PromptSheet({
  title,
  subtitle,
  field,
  initialValue = '',
  schema,
  submitLabel,
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const form = useTextForm({
    initialValue,
    schema,
    onSubmit: async value => {
      await onSubmit(value);
      onClose();
    },
  });
  // The text of a destructive prompt is only a confirmation.
  const hasUnsavedText =
    !isDestructive && form.fieldProps.value.trim() !== initialValue;

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      onOpened={() => inputRef.current?.focus()}
      isDirty={hasUnsavedText}
      onClose={onClose}
    >
      {children}
      <TextField
        ref={inputRef}
        returnKeyType="done"
        {...field}
        {...form.fieldProps}
      />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isBusy={form.isPending}
        onPress={form.submit}
      />
    </FormSheet>
  );
}

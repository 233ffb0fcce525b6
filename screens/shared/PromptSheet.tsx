import {
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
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

/** A sheet that asks for text, and asks again before discarding it. */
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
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

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard what you typed?"
        message="It hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onOpened={() => inputRef.current?.focus()}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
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
    </Sheet>
  );
}

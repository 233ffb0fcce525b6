import { useState } from 'react';
import type { ZodType } from 'zod';
import { useAsyncAction } from '../../store/hooks';

type Options = {
  initialValue?: string;
  schema: ZodType<string, string>;
  /** Receives the output of `schema`. A rejection becomes the field's error. */
  onSubmit: (value: string) => Promise<unknown>;
};

type TextForm = {
  fieldProps: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  isPending: boolean;
  submit: () => void;
};

/** State of a form with one text field, validated on submit. */
export function useTextForm({
  initialValue = '',
  schema,
  onSubmit,
}: Options): TextForm {
  const [value, setValue] = useState(initialValue);
  const [validationError, setValidationError] = useState<string>();
  const { run, isPending, error, clearError } = useAsyncAction(onSubmit);

  function changeText(text: string): void {
    setValue(text);
    setValidationError(undefined);
    clearError();
  }

  function submitForm(): void {
    const result = schema.safeParse(value);
    if (result.success) {
      run(result.data);
    } else {
      setValidationError(result.error.issues[0].message);
    }
  }

  const serverFieldError = Object.values(error?.fields ?? {})[0]?.[0];
  return {
    fieldProps: {
      value,
      error: validationError ?? serverFieldError ?? error?.message,
      onChangeText: changeText,
      onSubmitEditing: submitForm,
    },
    isPending,
    submit: submitForm,
  };
}

import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../services/device/types';

/**
 * A text input labelled "<label> picker" that confirms on each change. It is a
 * host element so that tests in plain Node can import the fakes.
 */
export function FakeDateTimePicker({
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return createElement('TextInput', {
    'aria-label': `${label} picker`,
    value,
    onChangeText: onConfirm,
    onBlur: onCancel,
  });
}

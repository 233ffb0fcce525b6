import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type FormEvent,
  type ReactElement,
} from 'react';

import type { DateTimePickerProps } from '../../services/device/types';

export function DateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [inputValue, setInputValue] = useState(value);

  useEffect(() => dialogRef.current?.showModal(), []);

  function confirmValue(event: FormEvent): void {
    event.preventDefault();
    onConfirm(inputValue);
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={`${label} picker`}
      style={styles.dialog}
      onCancel={onCancel}
    >
      <form style={styles.form} onSubmit={confirmValue}>
        <label style={styles.label}>
          {label}
          <input
            required
            type={mode}
            value={inputValue}
            style={styles.input}
            onChange={event => setInputValue(event.target.value)}
          />
        </label>
        <button type="button" style={styles.button} onClick={onCancel}>
          Cancel
        </button>
        <button type="submit" style={styles.button}>
          Done
        </button>
      </form>
    </dialog>
  );
}

const ACCENT_COLOR = 'light-dark(#2f7174, #7fd0d2)';

const styles = {
  dialog: {
    width: 260,
    padding: 20,
    border: '1px solid light-dark(#cdd5d6, #34393b)',
    borderRadius: 12,
    background: 'light-dark(#fff, #222425)',
    boxShadow: '0 0 0 100vmax rgba(0, 0, 0, 0.6)',
    font: '17px Inter-SemiBold, sans-serif',
  },
  form: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 12 },
  label: { display: 'grid', gridColumn: 'span 2', gap: 12 },
  input: {
    height: 48,
    padding: '0 12px',
    border: `2px solid ${ACCENT_COLOR}`,
    borderRadius: 8,
    outline: 'none',
    background: 'none',
    font: '17px Inter-Regular, sans-serif',
  },
  button: {
    height: 44,
    border: 'none',
    background: 'none',
    color: ACCENT_COLOR,
    font: 'inherit',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;

import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = ComponentProps<typeof ListRow> & { isChecked: boolean };

/** A `ListRow` that is a checkbox. */
export function CheckRow({
  isChecked,
  trailing,
  ...rowProps
}: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      size="medium"
      {...rowProps}
      trailing={
        <>
          {trailing}
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            color={isChecked ? 'accentText' : 'textSecondary'}
          />
        </>
      }
    />
  );
}

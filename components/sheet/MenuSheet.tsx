import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

type Props = {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, for actions that depend on a permission. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
};

/** A list of actions. `onClose` runs before the chosen action, so the action can open another sheet. */
export function MenuSheet({
  title,
  subtitle,
  actions,
  onClose,
}: Props): ReactElement {
  const visibleActions = actions.filter(action => action !== false);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {visibleActions.map((action, index) => (
          <ListRow
            key={action.label}
            size="setting"
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            leading={
              <Icon
                name={action.icon}
                color={action.isDestructive ? 'error' : 'accentText'}
              />
            }
            hasDivider={index < visibleActions.length - 1}
            disabled={action.disabled}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

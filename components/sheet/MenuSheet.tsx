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
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(
            ({
              label,
              icon,
              description,
              isDestructive,
              disabled,
              onPress,
            }) => (
              <ListRow
                key={label}
                size="setting"
                title={label}
                titleColor={isDestructive ? 'error' : 'text'}
                subtitle={description}
                leading={
                  <Icon
                    name={icon}
                    color={isDestructive ? 'error' : 'accentText'}
                  />
                }
                disabled={disabled}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ),
          )}
      </View>
    </Sheet>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Caption, COMPACT_FONT_SCALE, metrics } from '../theme';
import { getSwitchTabAction, TABS, type TabRouteName } from './tabs';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const Bar = styled.View`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const TabList = styled.View`
  flex-direction: row;
  width: 100%;
  max-width: ${metrics.maxContentWidth}px;
  align-self: center;
`;

const TabButton = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 8px 0 6px;
`;

/** Hidden while the keyboard is open, to leave the space to the screen's content. */
export function TabBar(): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  function switchTab(routeName: TabRouteName): void {
    if (routeName !== route.name && navigation.isFocused()) {
      navigation.dispatch(getSwitchTabAction(route.name, routeName));
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Bar style={{ paddingBottom: insets.bottom }}>
      <TabList role="tablist">
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === route.name;
          const color = isSelected ? 'accentText' : 'textSecondary';
          return (
            <TabButton
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => switchTab(routeName)}
            >
              <Icon name={icon} size={26} color={color} />
              <Caption
                $color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Caption>
            </TabButton>
          );
        })}
      </TabList>
    </Bar>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TabBar } from '../../navigation/TabBar';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTeam } from '../../store/teams/selectors';
import {
  Column,
  COMPACT_FONT_SCALE,
  Content,
  Row,
  Secondary,
  Title,
} from '../../theme';
import { AppScreen } from './AppScreen';
import { FailedEditsBanner } from './FailedEditsBanner';
import { RevocationNotice } from './RevocationNotice';

const TEAM_SWITCHER_HIT_SLOP = { top: 8, bottom: 12, left: 16, right: 8 };

const HeaderRow = styled(Row)`
  padding: 8px 0 12px;
`;

const TeamSwitcher = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  min-height: 24px;
  gap: 2px;
`;

type Props = {
  title: string;
  /** A `Button` beside the title. */
  action?: ReactNode;
  children: ReactNode;
};

/** The frame of a tab: team switcher, large title and tab bar. */
export function TabScreen({ title, action, children }: Props): ReactElement {
  const navigation = useNavigation();
  const teamName = useAppSelector(state => selectActiveTeam(state)?.name ?? '');
  const header = (
    <Content>
      <HeaderRow $gap={12}>
        <Column $fill>
          <TeamSwitcher
            aria-label={`${teamName}, switch team`}
            hitSlop={TEAM_SWITCHER_HIT_SLOP}
            onPress={() => navigation.navigate('TeamPicker')}
          >
            <Secondary $font="semiBold" $color="accentText" numberOfLines={1}>
              {teamName}
            </Secondary>
            <Icon name="chevron-down" size={18} color="accentText" />
          </TeamSwitcher>
          <Title maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{title}</Title>
        </Column>
        {action}
      </HeaderRow>
    </Content>
  );
  return (
    <AppScreen
      banner={<FailedEditsBanner />}
      overlay={<RevocationNotice />}
      header={header}
      footer={<TabBar />}
    >
      {children}
    </AppScreen>
  );
}

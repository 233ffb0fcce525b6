import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Header } from '../../../components/Header';
import { BottomBar } from '../../../components/toast/BottomBar';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectCanManageServices } from '../../../store/schedule/selectors';
import { AppScreen } from '../../common/AppScreen';
import { SyncBanner } from '../../common/SyncBanner';
import { BandSheet } from '../assign/BandSheet';
import { EmbeddedChart } from './EmbeddedChart';
import { LeaderActions } from './LeaderActions';
import { PublishSheet } from './PublishSheet';
import { Roster } from './Roster';
import { ServiceFooter } from './ServiceFooter';
import { ServiceSummary } from './ServiceSummary';
import { Setlist } from './Setlist';
import { ShareButton } from './ShareButton';
import { useChartPane } from './useChartPane';

const SIDE_PANE_WIDTH = 380;

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
`;

const ServicePane = styled.View<{ $isSplit: boolean }>`
  ${({ $isSplit }) => ($isSplit ? `width: ${SIDE_PANE_WIDTH}px;` : 'flex: 1;')}
  border-right-width: ${({ $isSplit }) => ($isSplit ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.border};
`;

export function ServiceDetail({ service }: { service: Service }): ReactElement {
  const navigation = useNavigation();
  const canManage = useAppSelector(selectCanManageServices);
  const pane = useChartPane(service);
  const [openSheet, setOpenSheet] = useState<'publish' | 'band' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openPublishSheet = (): void => setOpenSheet('publish');
  const isSplit = pane.layout === 'split';

  const footer = (
    <ServiceFooter
      service={service}
      onPublish={openPublishSheet}
      isEditable={canManage}
      onPlaySet={isSplit ? undefined : () => pane.openItem(service.items[0].id)}
    />
  );
  return (
    <AppScreen
      hasBottomInset={false}
      footer={pane.layout === 'service' && footer}
    >
      <Panes>
        {pane.layout !== 'chart' && (
          <ServicePane $isSplit={isSplit}>
            <SyncBanner recordId={service.id} />
            <Header onBack={navigation.goBack}>
              <ShareButton service={service} />
              {canManage && (
                <LeaderActions service={service} onPublish={openPublishSheet} />
              )}
            </Header>
            <Setlist
              service={service}
              isEditable={canManage}
              openItemId={isSplit ? pane.itemId : undefined}
              header={
                <ServiceSummary service={service} isEditable={canManage} />
              }
              footer={
                <Roster
                  service={service}
                  onAssignBand={
                    canManage ? () => setOpenSheet('band') : undefined
                  }
                />
              }
              onOpenItem={pane.openItem}
            />
            {isSplit && <BottomBar>{footer}</BottomBar>}
          </ServicePane>
        )}
        {pane.layout !== 'service' && (
          <EmbeddedChart serviceId={service.id} pane={pane} />
        )}
      </Panes>
      {openSheet === 'band' && (
        <BandSheet service={service} onClose={closeSheet} />
      )}
      {openSheet === 'publish' && (
        <PublishSheet service={service} onClose={closeSheet} />
      )}
    </AppScreen>
  );
}

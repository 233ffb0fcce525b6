import { useNavigation } from '@react-navigation/native';
import { useReducer, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ErrorText } from '../../../components/ErrorText';
import { FooterBar } from '../../../components/FooterBar';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  expandRepeats,
  formatSectionOrder,
  MAX_SECTION_ORDER_LENGTH,
  resolveSectionOrder,
} from '../../../model/sectionSteps';
import { updateItem } from '../../../model/setlist';
import type { Service, SetlistItem } from '../../../model/types';
import { listSectionLabels, type Chart } from '../../../music';
import { useAppDispatch, useAsyncAction } from '../../../store/hooks';
import { updateService } from '../../../store/services/thunks';
import {
  Body,
  Card,
  Column,
  Content,
  Heading,
  Label,
  Row,
  Secondary,
} from '../../../theme';
import { AppScreen } from '../../common/AppScreen';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { useDiscardPrompt } from '../../common/useDiscardPrompt';
import { StepList } from './StepList';
import { createSteps, stepsReducer } from './stepsReducer';

const Note = styled(Content)`
  padding-top: 12px;
  padding-bottom: 16px;
`;

type Props = {
  service: Service;
  item: SetlistItem;
  songTitle: string;
  chart: Chart;
};

function isSameOrder(left: string[], right: string[]): boolean {
  return left.join('\n') === right.join('\n');
}

export function SectionOrderEditor({
  service,
  item,
  songTitle,
  chart,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeAfterSave = useCloseAfterSave();
  const [openedVersion] = useState(service.version);
  const [initialOrder] = useState(() =>
    resolveSectionOrder(chart, item.sectionOrder),
  );
  const [steps, dispatchSteps] = useReducer(
    stepsReducer,
    initialOrder,
    createSteps,
  );
  const order = expandRepeats(steps);
  const writtenOrder = resolveSectionOrder(chart, null);
  const labels = listSectionLabels(chart);
  const omittedLabels = labels.filter(label => !order.includes(label));
  const isDirty = !isSameOrder(order, initialOrder);
  const canAdd = order.length < MAX_SECTION_ORDER_LENGTH;
  const { discardSheet, allowExit } = useDiscardPrompt({
    isDirty,
    message: "This section order hasn't been saved.",
  });

  const saving = useAsyncAction(async () => {
    if (!isDirty) {
      navigation.goBack();
      return;
    }
    const isAsWritten = order.length === 0 || isSameOrder(order, writtenOrder);
    const sectionOrder = isAsWritten ? null : order;
    await dispatch(
      updateService(
        service.id,
        ({ items }) => ({
          items: updateItem(items, item.id, () => ({ sectionOrder })),
        }),
        openedVersion,
      ),
    );
    allowExit();
    await closeAfterSave(service.id);
  });

  const summary = (
    <Content $gap={8}>
      <Heading numberOfLines={2}>{songTitle}</Heading>
      <Card>
        <Body
          $font="monoBold"
          $color="accentText"
          accessibilityLiveRegion="polite"
        >
          {formatSectionOrder(order) || 'As written'}
        </Body>
      </Card>
      <ErrorText message={saving.error?.message} />
      <SectionHeader
        title="Order"
        action={
          <Row $gap={16}>
            <Button
              label="Clear"
              variant="text"
              disabled={order.length === 0}
              onPress={() => dispatchSteps({ type: 'replace', labels: [] })}
            />
            <Button
              label="Reset"
              variant="text"
              disabled={isSameOrder(order, writtenOrder)}
              onPress={() =>
                dispatchSteps({ type: 'replace', labels: writtenOrder })
              }
            />
          </Row>
        }
      />
    </Content>
  );
  const note = (
    <Note $gap={8}>
      {order.length > 0 && omittedLabels.length > 0 && (
        <Secondary $color="warning">
          Not in the order, so shown at the end of the chart:{' '}
          {omittedLabels.join(', ')}.
        </Secondary>
      )}
      <Secondary>
        {order.length === 0
          ? 'Tap the sections below in the order that you play them.'
          : `Everyone's chart follows this order in ${service.title}. The song itself doesn't change.`}
      </Secondary>
    </Note>
  );

  return (
    <AppScreen
      header={
        <Header title="Section order" onClose={navigation.goBack}>
          <HeaderButton
            label="Save"
            variant="filled"
            isBusy={saving.isPending}
            onPress={() => saving.run()}
          />
        </Header>
      }
      footer={
        <FooterBar>
          <Column $fill $gap={4}>
            <Label role="heading">Add a section</Label>
            <ChipRow>
              {labels.map(label => (
                <Chip
                  key={label}
                  label={label}
                  aria-label={`Add ${label}`}
                  disabled={!canAdd}
                  onPress={() => dispatchSteps({ type: 'append', label })}
                />
              ))}
            </ChipRow>
          </Column>
        </FooterBar>
      }
    >
      <StepList
        steps={steps}
        dispatchSteps={dispatchSteps}
        canRepeat={canAdd}
        header={summary}
        footer={note}
      />
      {discardSheet}
    </AppScreen>
  );
}

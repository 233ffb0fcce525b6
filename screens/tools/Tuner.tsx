import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { SliderField } from '../../components/SliderField';
import { useDevice } from '../../contexts';
import { MAX_REFERENCE_HZ, MIN_REFERENCE_HZ } from '../../music';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { Card } from '../../theme';
import { usePermission } from '../common/usePermission';
import { TunerDisplay } from './TunerDisplay';

const ReferenceCard = styled(Card)`
  padding-bottom: 2px;
`;

export function Tuner(): ReactElement {
  const dispatch = useAppDispatch();
  const { microphone, links } = useDevice();
  const permissionStatus = usePermission(microphone);
  const referenceHz = useAppSelector(
    state => selectSettings(state).referenceHz,
  );

  if (permissionStatus === 'denied') {
    return (
      <ScrollContent>
        <EmptyState
          icon="microphone-off"
          title="The tuner can't hear you"
          message="Allow Psalmkey to use the microphone. It listens only while the tuner is open, and nothing is recorded or sent."
        >
          <Button
            label="Open Settings"
            variant="filled"
            onPress={() => links.openSettings()}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent gap={8}>
      <TunerDisplay
        isListening={permissionStatus === 'granted'}
        referenceHz={referenceHz}
      />
      <ReferenceCard>
        <SliderField
          label="A4 reference"
          value={referenceHz}
          valueText={`${referenceHz} Hz`}
          minimum={MIN_REFERENCE_HZ}
          maximum={MAX_REFERENCE_HZ}
          onChange={value => dispatch(updateSettings({ referenceHz: value }))}
        />
      </ReferenceCard>
    </ScrollContent>
  );
}

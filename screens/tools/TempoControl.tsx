import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import { SliderField } from '../../components/SliderField';
import { MAX_BPM, MIN_BPM } from '../../music';
import { Label, Row } from '../../theme';
import { DisplayText } from './DisplayText';
import { useToolScale } from './useToolScale';

const TEMPO_FONT_SIZE = 96;

const StepButton = styled(IconButton)`
  width: 52px;
  height: 52px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.border};
`;

type Props = { bpm: number; onChange: (bpm: number) => void };

export function TempoControl({ bpm, onChange }: Props): ReactElement {
  const scale = useToolScale();
  return (
    <View>
      <Row $spread>
        <StepButton
          icon="minus"
          label="Decrease tempo"
          disabled={bpm <= MIN_BPM}
          onPress={() => onChange(bpm - 1)}
        />
        <View accessible aria-live="polite">
          <DisplayText $size={TEMPO_FONT_SIZE * scale} $centered>
            {bpm}
          </DisplayText>
          <Label $centered>BPM</Label>
        </View>
        <StepButton
          icon="plus"
          label="Increase tempo"
          disabled={bpm >= MAX_BPM}
          onPress={() => onChange(bpm + 1)}
        />
      </Row>
      <SliderField
        label="Tempo"
        isLabelHidden
        value={bpm}
        valueText={`${bpm} BPM`}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        onChange={onChange}
      />
    </View>
  );
}

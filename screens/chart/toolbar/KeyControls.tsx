import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { StepperFrame } from '../../../components/Stepper';
import { Touchable } from '../../../components/Touchable';
import type { KeySetting } from '../../../model/chartKey';
import { Caption, ListTitle, metrics, Row } from '../../../theme';

const KeyFrame = styled(StepperFrame)<{ $isDisabled: boolean }>`
  border-color: ${({ theme, $isDisabled }) => theme.colors[$isDisabled ? 'border' : 'accent']};
`;

const KeyButton = styled(Touchable)`
  min-width: ${metrics.touchTarget}px;
  min-height: ${metrics.touchTarget}px;
  align-items: center;
  justify-content: center;
`;

const CapoButton = styled(KeyButton)<{ $isOn: boolean }>`
  min-height: ${metrics.controlHeight}px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accentBackground : 'transparent')};
`;

const CapoLabel = styled(Caption)`
  font-size: 11px;
  line-height: 14px;
`;

type Props = {
  keySetting: KeySetting;
  disabled: boolean;
  onStepKey: (semitones: number) => void;
  onOpenKeySheet: () => void;
};

export function KeyControls({
  keySetting: { key, capo },
  disabled,
  onStepKey,
  onOpenKeySheet,
}: Props): ReactElement {
  const capoColor = capo > 0 ? 'accentText' : 'textSecondary';
  return (
    <Row $gap={3}>
      <KeyFrame $isDisabled={disabled}>
        <IconButton
          icon="minus"
          label="Lower key"
          disabled={disabled}
          onPress={() => onStepKey(-1)}
        />
        <KeyButton
          disabled={disabled}
          aria-label={`Key ${key}`}
          onPress={onOpenKeySheet}
        >
          <ListTitle
            allowFontScaling={false}
            $font="monoBold"
            $color="accentText"
          >
            {key}
          </ListTitle>
        </KeyButton>
        <IconButton
          icon="plus"
          label="Raise key"
          disabled={disabled}
          onPress={() => onStepKey(1)}
        />
      </KeyFrame>
      <CapoButton
        disabled={disabled}
        aria-label={`Capo ${capo}`}
        onPress={onOpenKeySheet}
        $isOn={capo > 0}
      >
        <CapoLabel allowFontScaling={false} $font="bold" $color={capoColor}>
          CAPO
        </CapoLabel>
        <ListTitle allowFontScaling={false} $font="monoBold" $color={capoColor}>
          {capo}
        </ListTitle>
      </CapoButton>
    </Row>
  );
}

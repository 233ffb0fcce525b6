import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { FieldFrame } from '../../components/Field';
import { SIGN_IN_CODE_LENGTH } from '../../model/accountValidation';
import { COMPACT_FONT_SCALE, ListTitle, Row } from '../../theme';

const DigitBox = styled(FieldFrame)`
  flex: 1;
  justify-content: center;
  min-height: 60px;
  padding: 0;
`;

const Digit = styled(ListTitle)`
  font-size: 28px;
  line-height: 36px;
`;

// iOS sends no touches to a view whose opacity is below 0.01.
const OverlayInput = styled.TextInput`
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0.02;
  color: transparent;
`;

type Props = {
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
};

/** One box per digit, drawn under a single input so that paste and autofill work. */
export function CodeInput({ value, hasError, onChange }: Props): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            $isFocused={isFocused && index === activeIndex}
            $hasError={hasError}
          >
            <Digit $font="monoBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </Digit>
          </DigitBox>
        ))}
      </Row>
      <OverlayInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={theme.name}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

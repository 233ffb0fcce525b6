import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Body, metrics, Row } from '../theme';

type Props = {
  label: string;
  /** Keeps the label and `valueText` for screen readers only. */
  isLabelHidden?: boolean;
  value: number;
  /** The value with its unit, such as "21 pt". */
  valueText: string;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  disabled?: boolean;
};

const styles = StyleSheet.create({ slider: { height: metrics.touchTarget } });

/** A slider over whole numbers. */
export function SliderField({
  label,
  isLabelHidden,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {!isLabelHidden && (
        <Row $spread aria-hidden>
          <Body>{label}</Body>
          <Body $color="textSecondary">{valueText}</Body>
        </Row>
      )}
      <Slider
        // The native slider does not translate aria-* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        style={styles.slider}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={1}
        tapToSeek
        disabled={disabled}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.thumb}
      />
    </View>
  );
}

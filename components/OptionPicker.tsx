import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from './Button';
import type { Option } from './SegmentedControl';
import { Sheet } from './sheet/Sheet';
import { Touchable } from './Touchable';

export type OptionPickerProps = {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
};

type Props = OptionPickerProps & { children: ReactNode };

const styles = StyleSheet.create({
  invisibleOverlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});

function renderItems(options: Props['options']): ReactElement[] {
  return options.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} />
  ));
}

/** iOS draws a Picker as an inline wheel, so it opens in a sheet. */
function WheelPicker({
  label,
  options,
  value,
  onChange,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={close}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={selectedValue => onChange(selectedValue)}
            itemStyle={{ color: colors.text }}
          >
            {renderItems(options)}
          </Picker>
          <Button label="Done" variant="filled" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

/** Android's Picker opens its own dialog, so it lies invisibly over the themed control. */
function DialogPicker({
  label,
  options,
  value,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={selectedValue => onChange(selectedValue)}
        style={styles.invisibleOverlay}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Opens the platform's picker when `children` is pressed. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

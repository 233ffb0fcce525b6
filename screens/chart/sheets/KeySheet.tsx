import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { KeyGrid } from '../../../components/KeyGrid';
import { Sheet } from '../../../components/sheet/Sheet';
import type { KeySetting } from '../../../model/chartKey';
import { isSameKey, type AccidentalPref } from '../../../music';
import { Secondary } from '../../../theme';
import { CapoGrid } from './CapoGrid';

type Props = {
  keySetting: KeySetting;
  originalKey: string;
  accidentalPref: AccidentalPref;
  onChange: (change: Partial<KeySetting>) => void;
  onClose: () => void;
};

export function KeySheet({
  keySetting,
  originalKey,
  accidentalPref,
  onChange,
  onClose,
}: Props): ReactElement {
  function changeAndClose(change: Partial<KeySetting>): void {
    onChange(change);
    onClose();
  }

  return (
    <Sheet
      title="Key"
      titleAction={
        <Button
          variant="text"
          icon="restore"
          label="Reset to original key"
          disabled={isSameKey(keySetting.key, originalKey)}
          onPress={() => changeAndClose({ key: originalKey })}
        />
      }
      onClose={onClose}
    >
      <KeyGrid
        value={keySetting.key}
        accidentalPref={accidentalPref}
        captions={[{ key: originalKey, caption: 'original' }]}
        onChange={key => changeAndClose({ key })}
      />
      <CapoGrid
        keySetting={keySetting}
        accidentalPref={accidentalPref}
        onChange={capo => changeAndClose({ capo })}
      />
      <Secondary>Only you see this change.</Secondary>
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { KeyGrid, type KeyCaption } from '../../../components/KeyGrid';
import { Sheet } from '../../../components/sheet/Sheet';
import type { KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import { Row, Secondary } from '../../../theme';
import { useAccidentalPref } from '../hooks/useAccidentalPref';
import type { KeyControl } from '../hooks/useKeySetting';
import { CapoGrid } from './CapoGrid';
import { ShareChartButton } from './ShareChartButton';

type Props = { song: Song; keyControl: KeyControl; onClose: () => void };

export function KeySheet({ song, keyControl, onClose }: Props): ReactElement {
  const accidentalPref = useAccidentalPref();
  const { setting, originalKey, serviceKey } = keyControl;
  const captions: KeyCaption[] = [
    ...(serviceKey ? [{ key: serviceKey, caption: 'service' }] : []),
    { key: originalKey, caption: 'original' },
  ];

  function changeAndClose(change: Partial<KeySetting>): void {
    keyControl.change(change);
    onClose();
  }

  return (
    <Sheet
      title="Key"
      titleAction={
        <Button
          variant="text"
          icon="restore"
          label={keyControl.resetLabel}
          disabled={!keyControl.canReset}
          onPress={keyControl.reset}
        />
      }
      onClose={onClose}
    >
      <KeyGrid
        value={setting.key}
        accidentalPref={accidentalPref}
        captions={captions}
        onChange={key => changeAndClose({ key })}
      />
      <CapoGrid
        keySetting={setting}
        accidentalPref={accidentalPref}
        onChange={capo => changeAndClose({ capo })}
      />
      <Row $spread $wrap>
        <Secondary>
          {keyControl.isLeading
            ? 'Followers get your key.'
            : 'Only you see this change.'}
        </Secondary>
        <ShareChartButton song={song} keySetting={setting} onPress={onClose} />
      </Row>
    </Sheet>
  );
}

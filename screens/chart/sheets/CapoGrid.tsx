import type { ReactElement } from 'react';
import { TileGrid, type Tile } from '../../../components/TileGrid';
import type { KeySetting } from '../../../model/chartKey';
import {
  getCapoShapeKey,
  getEasiestCapoPositions,
  MAX_CAPO,
  type AccidentalPref,
} from '../../../music';
import { ListTitle, Row, Secondary } from '../../../theme';

type Props = {
  keySetting: KeySetting;
  accidentalPref: AccidentalPref;
  onChange: (capo: number) => void;
};

function formatCapoPositions(positions: number[]): string {
  const frets = positions.filter(capo => capo > 0).join(' or ');
  return [positions.includes(0) && 'no capo', frets && `capo ${frets}`]
    .filter(Boolean)
    .join(' or ');
}

/** Every capo position with the shapes that it gives; the easiest are starred. */
export function CapoGrid({
  keySetting,
  accidentalPref,
  onChange,
}: Props): ReactElement {
  const easiestPositions = getEasiestCapoPositions(keySetting.key);
  const tiles = Array.from({ length: MAX_CAPO + 1 }, (_, capo): Tile => {
    const shapeKey = getCapoShapeKey(keySetting.key, capo, accidentalPref);
    const isEasiest = easiestPositions.includes(capo);
    return {
      title: String(capo),
      caption: shapeKey,
      captionIcon: isEasiest ? 'star' : undefined,
      label: `Capo ${capo}, ${shapeKey} shapes${isEasiest ? ', easiest' : ''}`,
      isSelected: capo === keySetting.capo,
      onPress: () => onChange(capo),
    };
  });
  return (
    <>
      <Row $spread $wrap>
        <ListTitle role="heading">Capo</ListTitle>
        <Secondary>
          Easiest shapes: {formatCapoPositions(easiestPositions)}
        </Secondary>
      </Row>
      <TileGrid label="Capo" tiles={tiles} />
    </>
  );
}

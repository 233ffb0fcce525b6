import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { OptionPicker } from '../../../components/OptionPicker';
import type { ValidEntry } from '../../../model/songImport';
import { Row, Secondary } from '../../../theme';
import { getKeyOptions } from '../editor/pickerOptions';

const KeyControl = styled(Row)`
  padding-left: 8px;
`;

type Props = {
  entry: ValidEntry;
  isSelected: boolean;
  onSelectionChange: (entryId: number, isSelected: boolean) => void;
  onKeyChange: (entryId: number, key: string) => void;
};

export const ImportedSongRow = memo(function ImportedSongRowContent({
  entry: { id, fileName, song },
  isSelected,
  onSelectionChange,
  onKeyChange,
}: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      size="medium"
      title={song.title}
      subtitle={song.author ?? fileName}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      }
      actions={
        <OptionPicker
          label={`Key of ${song.title}`}
          options={getKeyOptions(song.originalKey)}
          value={song.originalKey}
          onChange={key => onKeyChange(id, key)}
        >
          <KeyControl $gap={0}>
            <KeyBadge musicalKey={song.originalKey} />
            <Icon name="menu-down" size={20} color="textSecondary" />
          </KeyControl>
        </OptionPicker>
      }
      onPress={() => onSelectionChange(id, !isSelected)}
    >
      {song.isKeyGuessed && (
        <Row>
          <Badge label="Key guessed" tone="warning" />
        </Row>
      )}
      {song.warnings.length > 0 && (
        <Secondary $color="warning">{song.warnings.join('\n')}</Secondary>
      )}
    </ListRow>
  );
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheet/MenuSheet';

type Props = {
  onImportPdf: () => void;
  onImportFiles: () => void;
  onClose: () => void;
};

export function AddSongSheet({
  onImportPdf,
  onImportFiles,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuSheet
      title="Add a song"
      actions={[
        {
          label: 'Type or paste',
          icon: 'keyboard-outline',
          description: 'Write the chart, or paste one from anywhere',
          onPress: () => navigation.navigate('SongEditor', {}),
        },
        {
          label: 'Import PDF',
          icon: 'file-pdf-box',
          description: 'Keep it as it is, or turn it into chords',
          onPress: onImportPdf,
        },
        {
          label: 'Import song files',
          icon: 'file-multiple-outline',
          description: 'ChordPro, OnSong, OpenSong or text, many at once',
          onPress: onImportFiles,
        },
      ]}
      onClose={onClose}
    />
  );
}

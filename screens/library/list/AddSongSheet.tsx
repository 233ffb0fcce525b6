import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useStartFileImport } from '../import/useStartFileImport';
import { useStartPdfImport } from '../pdfImport/useStartPdfImport';

export function AddSongSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const startPdfImport = useStartPdfImport();
  const startFileImport = useStartFileImport();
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
          onPress: startPdfImport,
        },
        {
          label: 'Import song files',
          icon: 'file-multiple-outline',
          description: 'ChordPro, OnSong, OpenSong or text, many at once',
          onPress: startFileImport,
        },
      ]}
      onClose={onClose}
    />
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { PickedFile } from '../../../services/device/fileTypes';
import { PdfImportForm } from './PdfImportForm';
import { usePickPdf } from './usePickPdf';

type Props = StaticScreenProps<{ file: PickedFile }>;

export function PdfImportScreen({ route }: Props): ReactElement {
  const [{ file, pickCount }, setPick] = useState({
    file: route.params.file,
    pickCount: 1,
  });
  const pickAnother = usePickPdf(newFile =>
    setPick({ file: newFile, pickCount: pickCount + 1 }),
  );
  // Two picks can have the same path, so the count is what resets the form.
  return (
    <PdfImportForm key={pickCount} file={file} onPickAnother={pickAnother} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { usePickPdf } from './usePickPdf';

/** Picks first, because iOS drops a picker that is presented during a modal screen's transition. */
export function useStartPdfImport(): () => Promise<void> {
  const navigation = useNavigation();
  return usePickPdf(file => navigation.navigate('PdfImport', { file }));
}

import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../../contexts';
import { useErrorToast } from '../../shared/useErrorToast';

/** Returns a function that picks song files and opens their import. */
export function useStartFileImport(): () => void {
  const navigation = useNavigation();
  const { documentPicker } = useDevice();
  const showError = useErrorToast();
  return () => {
    documentPicker.pickFiles().then(files => {
      if (files.length > 0) {
        navigation.navigate('SongImport', { source: { files } });
      }
    }, showError);
  };
}

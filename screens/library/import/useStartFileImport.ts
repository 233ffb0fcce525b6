import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';

/** Returns a function that picks song files and opens their import. */
export function useStartFileImport(): () => void {
  const navigation = useNavigation();
  const { documentPicker } = useDevice();
  const showToast = useShowToast();
  return () => {
    documentPicker.pickFiles().then(
      files => {
        if (files.length > 0) {
          navigation.navigate('SongImport', { source: { files } });
        }
      },
      () => showToast({ message: "Couldn't open your files.", isError: true }),
    );
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/ErrorText';
import { FooterBar } from '../../../components/FooterBar';
import { Header } from '../../../components/Header';
import { ProgressBar } from '../../../components/ProgressBar';
import { ScrollContent } from '../../../components/ScrollContent';
import type { PickedFile } from '../../../services/device/fileTypes';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { extractPdfText } from '../../../store/pdf/thunks';
import { selectIsOffline } from '../../../store/sync/selectors';
import { Column } from '../../../theme';
import { AppScreen } from '../../common/AppScreen';
import { ImportOption } from './ImportOption';
import { PdfPreview } from './PdfPreview';
import { usePdfCheck } from './usePdfCheck';

type Props = { file: PickedFile; onPickAnother: () => void };

export function PdfImportForm({ file, onPickAnother }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { refusal, ...preview } = usePdfCheck(file);
  const [chosenMethod, setChosenMethod] = useState<'extract' | 'keep'>(
    isOffline ? 'keep' : 'extract',
  );
  const [uploadProgress, setUploadProgress] = useState(0);

  const extraction = useAsyncAction(async () => {
    setUploadProgress(0);
    const text = await dispatch(extractPdfText(file.path, setUploadProgress));
    // The user can close the screen during the request.
    if (navigation.isFocused()) {
      const source = { text, fileName: file.name };
      navigation.dispatch(StackActions.replace('SongImport', { source }));
    }
  });
  const hasNoChords = extraction.error?.code === 'pdf_no_chords';
  const method = hasNoChords ? 'keep' : chosenMethod;

  function keepAsPdf(): void {
    const pdf = { path: file.path, name: file.name };
    navigation.dispatch(StackActions.replace('SongEditor', { pdf }));
  }

  const header = <Header title="Import PDF" onClose={navigation.goBack} />;
  if (refusal) {
    return (
      <AppScreen header={header}>
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            title="Can't import this file"
            subject={file.name}
            message={refusal}
          >
            <Button
              label="Choose another file"
              variant="filled"
              onPress={onPickAnother}
            />
          </EmptyState>
        </ScrollContent>
      </AppScreen>
    );
  }

  const footer = (
    <FooterBar>
      <Column $fill $gap={10}>
        {(method === 'extract' || hasNoChords) && (
          <ErrorText message={extraction.error?.message} />
        )}
        {extraction.isPending && (
          <ProgressBar label="Upload" progress={uploadProgress} />
        )}
        {extraction.isPending ? (
          <Button
            label={uploadProgress < 1 ? 'Uploading…' : 'Reading the chords…'}
            variant="filled"
            isBusy
          />
        ) : (
          <Button
            label={hasNoChords ? 'Keep as PDF chart' : 'Continue'}
            variant="filled"
            disabled={preview.pageCount === null}
            onPress={method === 'keep' ? keepAsPdf : () => extraction.run()}
          />
        )}
      </Column>
    </FooterBar>
  );
  return (
    <AppScreen header={header} footer={footer}>
      <ScrollContent>
        <PdfPreview file={file} {...preview} />
        <Column role="radiogroup" aria-label="How to import" $gap={12}>
          <ImportOption
            icon="text-recognition"
            title="Extract text"
            description={`Get a chart you can edit and play in any key.${isOffline ? ' Needs a connection.' : ''}`}
            isSelected={method === 'extract'}
            disabled={hasNoChords}
            onSelect={() => setChosenMethod('extract')}
          />
          <ImportOption
            icon="file-pdf-box"
            title="Keep as PDF chart"
            description="Shown as it is. PDF charts can't be transposed."
            isSelected={method === 'keep'}
            disabled={extraction.isPending}
            onSelect={() => setChosenMethod('keep')}
          />
        </Column>
      </ScrollContent>
    </AppScreen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Skeleton } from '../../../components/Skeleton';
import { useDevice } from '../../../contexts';
import { formatCount } from '../../../model/formatCount';
import { formatFileSize } from '../../../model/pdfValidation';
import type { PickedFile } from '../../../services/device/fileTypes';
import type { PdfViewProps } from '../../../services/device/pdf/types';
import { Column, metrics, Secondary } from '../../../theme';

const LETTER_ASPECT_RATIO = 8.5 / 11;
/** The window height that the header, the options and the footer need. */
const RESERVED_HEIGHT = 460;
const MIN_PREVIEW_HEIGHT = 140;
const MAX_PREVIEW_HEIGHT = 440;

const Frame = styled.View`
  align-self: center;
  max-width: 100%;
  overflow: hidden;
  border-radius: ${metrics.controlRadius}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Placeholder = styled.View`
  padding: 4px ${metrics.gutter}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

type Props = Pick<PdfViewProps, 'onLoad' | 'onError'> & {
  file: PickedFile;
  pageCount: number | null;
};

export function PdfPreview({
  file,
  pageCount,
  onLoad,
  onError,
}: Props): ReactElement {
  const { PdfView } = useDevice();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(
    MAX_PREVIEW_HEIGHT,
    Math.max(MIN_PREVIEW_HEIGHT, freeHeight),
  );
  const details = [
    file.name,
    pageCount !== null && formatCount(pageCount, 'page'),
    formatFileSize(file.size),
  ];
  return (
    <Column $gap={10}>
      <Frame style={{ height, width: height * LETTER_ASPECT_RATIO }}>
        <PdfView path={file.path} onLoad={onLoad} onError={onError} />
        {pageCount === null && (
          <Placeholder style={StyleSheet.absoluteFill}>
            <Skeleton label="Opening PDF" />
          </Placeholder>
        )}
      </Frame>
      <Secondary $centered>{details.filter(Boolean).join(' · ')}</Secondary>
    </Column>
  );
}

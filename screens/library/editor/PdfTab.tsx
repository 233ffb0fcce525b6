import type { ReactElement } from 'react';
import { useDevice } from '../../../contexts';
import { Column, Content, Secondary } from '../../../theme';

export function PdfTab({ path }: { path: string }): ReactElement {
  const { PdfView } = useDevice();
  return (
    <Content $fill $gap={8}>
      <Secondary>
        A PDF chart is shown as it is, and can't be edited here.
      </Secondary>
      <Column $fill>
        <PdfView path={path} />
      </Column>
    </Content>
  );
}

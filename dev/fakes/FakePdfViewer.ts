import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ComponentType,
} from 'react';

import type { PdfError, PdfViewProps } from '../../services/device/pdf/types';
import type { PedalDirection } from '../../services/device/types';
import type { FakeFileStore } from './FakeFileStore';

export class FakePdfViewer {
  /** The page count or error that `View` reports for any existing file. */
  result: number | PdfError = 2;
  readonly pageScrolls: PedalDirection[] = [];
  /** A view labelled "PDF chart" that exposes its props to `fireEvent`. */
  readonly View: ComponentType<PdfViewProps>;

  constructor(files: FakeFileStore) {
    this.View = createView(this, files);
  }
}

function createView(
  viewer: FakePdfViewer,
  files: FakeFileStore,
): ComponentType<PdfViewProps> {
  return function FakePdfView({ ref, ...props }) {
    const reportResult = useEffectEvent((path: string) => {
      const result = files.contents.has(path) ? viewer.result : 'unavailable';
      return typeof result === 'number'
        ? props.onLoad?.(result)
        : props.onError?.(result);
    });
    useEffect(() => {
      reportResult(props.path);
    }, [props.path]);
    useImperativeHandle(ref, () => ({
      scrollPage: direction => viewer.pageScrolls.push(direction),
    }));
    return createElement('View', { ...props, 'aria-label': 'PDF chart' });
  };
}

import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsCachePartial } from '../store/session/selectors';

type Props = { routeName: string; children: ReactNode };

/** Holds back every screen but Home until the whole cache is loaded, so none acts on missing rows. */
export function CacheGate({ routeName, children }: Props): ReactElement | null {
  const isWaiting = useAppSelector(
    state => routeName !== 'Home' && selectIsCachePartial(state),
  );
  return isWaiting ? null : <>{children}</>;
}

import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { formatOwnRoles } from '../../model/assignments';
import type { SetlistItem } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectService } from '../../store/services/selectors';
import { selectUser } from '../../store/session/selectors';
import { useChart } from '../../store/songs/useChart';
import { Column, metrics } from '../../theme';
import { ChartHeader } from './ChartHeader';
import { ChartPane } from './ChartPane';
import { FailedEditBanner } from './FailedEditBanner';
import { LiveBanner } from './live/LiveBanner';
import { LiveButton } from './live/LiveButton';
import { useLiveSet } from './live/useLiveSet';
import { SetlistBar } from './setlist/SetlistBar';
import type { SetlistRow } from './setlist/types';
import { useSetlistPosition } from './setlist/useSetlistPosition';
import { DeferredControls } from './stage/DeferredControls';
import { Stage } from './stage/Stage';

const NO_ITEMS: SetlistItem[] = [];

type Props = {
  serviceId: string;
  itemId: string | undefined;
  onItemChange: (itemId: string) => void;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Omitted beside Service detail, which has its own back button and sync banner. */
  onBack?: () => void;
  onPedalPress?: () => void;
};

/** Chart view for the rows of a service. It fills its parent and applies the bottom inset. */
export function SetlistPane({
  serviceId,
  itemId,
  onItemChange,
  headerActions,
  onBack,
  onPedalPress,
}: Props): ReactElement {
  const service = useAppSelector(state => selectService(state, serviceId));
  const userId = useAppSelector(state => selectUser(state)?.id);
  const items = service?.items ?? NO_ITEMS;
  const position = useSetlistPosition(items, itemId);

  const liveSet = useLiveSet({ serviceId, items, onItemChange });
  // Loaded ahead, so that a swipe shows the next chart in its first frame.
  useChart(position?.nextItem?.songId);

  if (!position) {
    return (
      <Column $fill>
        <ChartHeader title={service?.title ?? 'Service'} onBack={onBack}>
          {headerActions}
        </ChartHeader>
        <ScrollContent>
          <EmptyState
            icon="playlist-music-outline"
            title="Nothing to play"
            message="Songs appear here once they are in the setlist."
          />
        </ScrollContent>
      </Column>
    );
  }

  const { item, index, isRemoved, previousItem, nextItem } = position;
  const row: SetlistRow = {
    item,
    isOwnEdit: service?.updatedBy === userId,
    roleText: formatOwnRoles(item.assignments, userId),
    liveSet,
    onPrevious: previousItem && (() => onItemChange(previousItem.id)),
    onNext: nextItem && (() => onItemChange(nextItem.id)),
  };
  return (
    <Stage onPedalPress={onPedalPress}>
      <LiveBanner liveSet={liveSet} />
      {onBack && <FailedEditBanner recordId={serviceId} />}
      {isRemoved && (
        <Banner
          icon="playlist-remove"
          message="This song was removed from the set"
        />
      )}
      <ChartPane
        key={item.id}
        songId={item.songId}
        row={row}
        setlistBar={
          <DeferredControls height={metrics.touchTarget}>
            <SetlistBar
              positionText={isRemoved ? '–' : `${index + 1}/${items.length}`}
              nextItem={nextItem}
              onPrevious={row.onPrevious}
              onNext={row.onNext}
            />
          </DeferredControls>
        }
        headerActions={
          <>
            <LiveButton liveSet={liveSet} item={item} />
            {headerActions}
          </>
        }
        onBack={onBack}
      />
    </Stage>
  );
}

import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatRepeatedLabel } from '../../components/chart/sectionTitle';
import { Chip } from '../../components/Chip';
import type { ChartSection } from '../../music';
import { metrics } from '../../theme';

/** Enough to fill the bar on a phone. */
const INITIAL_CHIP_COUNT = 6;

const styles = StyleSheet.create({
  // The vertical padding keeps each chip's hitSlop inside the list.
  content: {
    paddingVertical: 4,
    paddingHorizontal: metrics.gutter,
    alignItems: 'center',
  },
  separator: { width: 6 },
});

/** Not `gap`: when the window's edge falls between two cells, the list mounts every later item. */
function ChipSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

type Props = {
  sections: ChartSection[];
  currentIndex: number;
  onSelect: (sectionIndex: number) => void;
};

type SectionChipProps = Pick<Props, 'onSelect'> & {
  section: ChartSection;
  sectionIndex: number;
  isSelected: boolean;
};

/** Memoized, because the list renders every mounted item again when it adds one. */
const SectionChip = memo(function SectionChipView({
  section,
  sectionIndex,
  isSelected,
  onSelect,
}: SectionChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      label={formatRepeatedLabel(section.shortLabel, section.repeatCount)}
      aria-label={formatRepeatedLabel(section.label, section.repeatCount)}
      color={section.isOutsideOrder ? 'textSecondary' : 'text'}
      isSelected={isSelected}
      onPress={() => onSelect(sectionIndex)}
    />
  );
});

/** The sections in playing order; a tap jumps to one. */
export const SectionChips = memo(function SectionChipsView({
  sections,
  currentIndex,
  onSelect,
}: Props): ReactElement {
  const listRef = useRef<FlatList>(null);
  const entries = useMemo(
    () =>
      sections.flatMap((section, sectionIndex) =>
        section.label === null ? [] : [{ section, sectionIndex }],
      ),
    [sections],
  );
  const currentEntryIndex = entries.findIndex(
    entry => entry.sectionIndex === currentIndex,
  );

  const centeredIndexRef = useRef(0);
  useEffect(() => {
    if (
      currentEntryIndex !== -1 &&
      currentEntryIndex !== centeredIndexRef.current
    ) {
      centeredIndexRef.current = currentEntryIndex;
      listRef.current?.scrollToIndex({
        index: currentEntryIndex,
        viewPosition: 0.5,
      });
    }
  }, [currentEntryIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Sections"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      initialNumToRender={INITIAL_CHIP_COUNT}
      windowSize={5}
      ItemSeparatorComponent={ChipSeparator}
      data={entries}
      extraData={currentIndex}
      keyExtractor={entry => String(entry.sectionIndex)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      renderItem={({ item: { section, sectionIndex } }) => (
        <SectionChip
          section={section}
          sectionIndex={sectionIndex}
          isSelected={sectionIndex === currentIndex}
          onSelect={onSelect}
        />
      )}
    />
  );
});

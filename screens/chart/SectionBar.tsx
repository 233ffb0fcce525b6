import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import type { ChartSection } from '../../music';
import { Column, metrics, Row } from '../../theme';
import { NotesSwitch } from './notes/NotesSwitch';
import { SectionChips } from './SectionChips';

const Container = styled(Row)`
  padding-right: 8px;
`;

const Inset = styled(Row)`
  padding-left: ${metrics.gutter}px;
`;

const RoleCell = styled(Row)`
  max-width: 50%;
  padding: 4px 8px 4px 6px;
`;

type Props = {
  sections: ChartSection[];
  currentIndex: number;
  roleText: string | null | undefined;
  onSelect: (sectionIndex: number) => void;
  /** Offered when the chart has no headings to add a note from. */
  onAddNote: ((sectionLabel: null) => void) | undefined;
  hasNotesSwitch: boolean;
};

/** The row under the header: the chart's sections and the player's role. */
export const SectionBar = memo(function SectionBarView({
  sections,
  currentIndex,
  roleText,
  onSelect,
  onAddNote,
  hasNotesSwitch,
}: Props): ReactElement {
  const hasHeadings = sections.some(section => section.label !== null);
  return (
    <Container $gap={0}>
      <Column $fill>
        {hasHeadings && (
          <SectionChips
            sections={sections}
            currentIndex={currentIndex}
            onSelect={onSelect}
          />
        )}
        {!hasHeadings && onAddNote && (
          <Inset>
            <Button
              variant="text"
              icon="note-plus-outline"
              label="Add a note"
              onPress={() => onAddNote(null)}
            />
          </Inset>
        )}
      </Column>
      {roleText ? (
        <RoleCell>
          <Badge label={roleText} />
        </RoleCell>
      ) : null}
      {hasNotesSwitch && <NotesSwitch />}
    </Container>
  );
});

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ErrorText } from '../../../components/ErrorText';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Content } from '../../../theme';

export type EditorTab = 'details' | 'chart';

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'chart', label: 'Chart' },
] as const;

const TabBar = styled(Content)`
  padding-bottom: 12px;
`;

type Props = {
  title: string;
  /** Undefined hides the tabs. */
  tab: EditorTab | undefined;
  isSaving: boolean;
  error: string | undefined;
  onTabChange: (tab: EditorTab) => void;
  onSave: () => void;
};

/** Memoized, so that a keystroke in the form does not render it. */
export const EditorHeader = memo(function EditorHeaderContent({
  title,
  tab,
  isSaving,
  error,
  onTabChange,
  onSave,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Header title={title} onClose={navigation.goBack}>
        <HeaderButton
          label="Save"
          variant="filled"
          isBusy={isSaving}
          onPress={() => onSave()}
        />
      </Header>
      <TabBar $gap={8}>
        {tab && (
          <SegmentedControl
            label="Part of the song"
            options={TABS}
            value={tab}
            onChange={onTabChange}
          />
        )}
        <ErrorText message={error} />
      </TabBar>
    </>
  );
});

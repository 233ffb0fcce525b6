import type { ReactElement } from 'react';
import {
  SegmentedControl,
  type Option,
} from '../../components/SegmentedControl';
import type { Settings } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { Content } from '../../theme';
import { TabScreen } from '../common/TabScreen';
import { Metronome } from './Metronome';
import { Tuner } from './Tuner';

const TOOL_OPTIONS: Option<Settings['lastTool']>[] = [
  { value: 'tuner', label: 'Tuner' },
  { value: 'metronome', label: 'Metronome' },
];

/** Mounts one tool at a time: the microphone and playback need different audio sessions. */
export function ToolsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const tool = useAppSelector(state => selectSettings(state).lastTool);
  return (
    <TabScreen title="Tools">
      <Content>
        <SegmentedControl
          label="Tool"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={lastTool => dispatch(updateSettings({ lastTool }))}
        />
      </Content>
      {tool === 'tuner' ? <Tuner /> : <Metronome />}
    </TabScreen>
  );
}

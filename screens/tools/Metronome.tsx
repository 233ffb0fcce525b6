import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { BeatIndicator } from '../../components/BeatIndicator';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { BottomBar } from '../../components/toast/BottomBar';
import { useDevice } from '../../contexts';
import type { MetronomeSettings } from '../../model/settings';
import {
  appendTap,
  getTappedBpm,
  MAX_BEATS_PER_BAR,
  MIN_BEATS_PER_BAR,
} from '../../music';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { Column, Content, Row } from '../../theme';
import { useMetronome } from '../common/useMetronome';
import { TempoControl } from './TempoControl';
import { useToolScale } from './useToolScale';

const BEAT_DOT_SIZE = 44;

const Display = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding-top: 12px;
`;

const Actions = styled(Row)`
  padding: 8px 0 12px;
`;

type BeatsProps = MetronomeSettings & { isRunning: boolean };

/** Runs the metronome in a leaf component, so that a beat renders only the dots. */
function Beats({ isFlashOn, ...options }: BeatsProps): ReactElement {
  const beatIndex = useMetronome(options);
  return (
    <BeatIndicator
      beatsPerBar={options.beatsPerBar}
      beatIndex={isFlashOn ? beatIndex : null}
      size={BEAT_DOT_SIZE * Math.min(1, useToolScale())}
    />
  );
}

export function Metronome(): ReactElement {
  const dispatch = useAppDispatch();
  const { keepAwake } = useDevice();
  const settings = useAppSelector(state => selectSettings(state).metronome);
  const [isRunning, setIsRunning] = useState(false);
  const tapTimesRef = useRef<number[]>([]);

  useEffect(
    () => (isRunning ? keepAwake.acquire() : undefined),
    [isRunning, keepAwake],
  );

  function changeSettings(changes: Partial<MetronomeSettings>): void {
    dispatch(updateSettings({ metronome: { ...settings, ...changes } }));
  }

  function tapTempo(): void {
    tapTimesRef.current = appendTap(tapTimesRef.current, Date.now());
    const bpm = getTappedBpm(tapTimesRef.current);
    if (bpm !== null) {
      changeSettings({ bpm });
    }
  }

  // Turning off sound or flash turns on the other, so a running metronome is always perceptible.
  return (
    <>
      <ScrollContent gap={0}>
        <Display $gap={12}>
          <Beats {...settings} isRunning={isRunning} />
          <TempoControl
            bpm={settings.bpm}
            onChange={bpm => changeSettings({ bpm })}
          />
        </Display>
        <View>
          <ListRow
            size="setting"
            title="Beats per bar"
            trailing={
              <Stepper
                label="beats per bar"
                value={settings.beatsPerBar}
                minimum={MIN_BEATS_PER_BAR}
                maximum={MAX_BEATS_PER_BAR}
                onChange={beatsPerBar => changeSettings({ beatsPerBar })}
              />
            }
          />
          <SwitchRow
            label="Sound"
            value={settings.isSoundOn}
            onChange={isSoundOn =>
              changeSettings({
                isSoundOn,
                isFlashOn: settings.isFlashOn || !isSoundOn,
              })
            }
          />
          <SwitchRow
            label="Flash"
            value={settings.isFlashOn}
            onChange={isFlashOn =>
              changeSettings({
                isFlashOn,
                isSoundOn: settings.isSoundOn || !isFlashOn,
              })
            }
          />
        </View>
      </ScrollContent>
      <BottomBar>
        <Content>
          <Actions>
            <Button
              label="Tap tempo"
              icon="gesture-tap"
              fill
              onPress={tapTempo}
            />
            <Button
              label={isRunning ? 'Stop' : 'Start'}
              icon={isRunning ? 'stop' : 'play'}
              variant="filled"
              fill
              onPress={() => setIsRunning(!isRunning)}
            />
          </Actions>
        </Content>
      </BottomBar>
    </>
  );
}

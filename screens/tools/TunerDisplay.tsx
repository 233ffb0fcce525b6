import type { ReactElement } from 'react';
import { Text } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { getNearestNote } from '../../music';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { Body, Heading, type ColorName } from '../../theme';
import { DisplayText } from './DisplayText';
import { IN_TUNE_CENTS, TunerDial } from './TunerDial';
import { usePitch } from './usePitch';
import { useToolScale } from './useToolScale';

const DIAL_WIDTH = 330;
const NOTE_FONT_SIZE = 112;

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding-top: 12px;
`;

const NoteBox = styled.View`
  flex-direction: row;
  align-items: center;
`;

function describeTuning(cents: number): { label: string; color: ColorName } {
  if (Math.abs(cents) <= IN_TUNE_CENTS) {
    return { label: 'In tune', color: 'success' };
  }
  return { label: cents < 0 ? 'Tune up' : 'Tune down', color: 'warning' };
}

function formatCents(cents: number): string {
  const sign = ['−', '', '+'][Math.sign(cents) + 1];
  const magnitude = Math.abs(cents);
  return `${sign}${magnitude} ${magnitude === 1 ? 'cent' : 'cents'}`;
}

type Props = { isListening: boolean; referenceHz: number };

export function TunerDisplay({
  isListening,
  referenceHz,
}: Props): ReactElement {
  const accidentalPref = useAppSelector(
    state => selectUser(state)?.accidentalPref,
  );
  const frequencyHz = usePitch(isListening);
  const scale = useToolScale();
  const dialWidth = DIAL_WIDTH * scale;
  const fontSize = NOTE_FONT_SIZE * scale;
  const noteBoxStyle = { height: fontSize * 1.1 };

  // Both states have the same elements, so the needle moves instead of remounting.
  if (frequencyHz === null) {
    return (
      <Container>
        <TunerDial width={dialWidth} cents={0} needleColor="border" />
        <NoteBox style={noteBoxStyle}>
          <Icon name="microphone" size={fontSize * 0.7} color="accentText" />
        </NoteBox>
        <Heading>{isListening ? 'Listening…' : 'One moment…'}</Heading>
        <Body $color="textSecondary" $centered>
          {isListening
            ? 'Play one note and let it ring'
            : 'The tuner needs the microphone'}
        </Body>
      </Container>
    );
  }

  const note = getNearestNote(frequencyHz, referenceHz, accidentalPref);
  const cents = Math.round(note.cents);
  const { label, color } = describeTuning(cents);
  return (
    <Container>
      <TunerDial width={dialWidth} cents={note.cents} needleColor={color} />
      <NoteBox style={noteBoxStyle}>
        <DisplayText $size={fontSize} $color={color}>
          {note.name}
          <Text style={{ fontSize: fontSize * 0.42 }}>{note.octave}</Text>
        </DisplayText>
      </NoteBox>
      <Heading accessibilityLiveRegion="polite" $color={color}>
        {label}
      </Heading>
      <Body $font="mono" $color="textSecondary" $centered>
        {formatCents(cents)} · {frequencyHz.toFixed(1)} Hz
      </Body>
    </Container>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import {
  SegmentedControl,
  type Option,
} from '../../components/SegmentedControl';
import type { AccidentalPref, ThemeName } from '../../model/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectThemeName } from '../../store/preferences/selectors';
import { setThemeName } from '../../store/preferences/thunks';
import { selectUser } from '../../store/session/selectors';
import { Column, Row } from '../../theme';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { TeamRows } from './TeamRows';
import { useProfileSetting } from './useProfileSetting';

const SPELLING_OPTIONS: Option<AccidentalPref>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'sharp', label: 'Sharps' },
  { value: 'flat', label: 'Flats' },
];

const THEME_OPTIONS: Option<ThemeName>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function ProfileContent(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const themeName = useAppSelector(selectThemeName);
  const [accidentalPref, setAccidentalPref] =
    useProfileSetting('accidentalPref');

  if (!user) {
    return null;
  }
  return (
    <ScrollContent>
      <Column $gap={6}>
        <ProfileCard user={user} />
        <View>
          <SectionHeader title="Chord spelling" />
          <SegmentedControl
            label="Chord spelling"
            options={SPELLING_OPTIONS}
            value={accidentalPref ?? 'auto'}
            onChange={setAccidentalPref}
          />
        </View>
        <View>
          <SectionHeader title="Theme" />
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themeName}
            onChange={name => dispatch(setThemeName(name))}
          />
        </View>
        <TeamRows />
      </Column>
      <Row>
        <SignOutButton variant="neutral" fill />
        <DeleteAccountButton />
      </Row>
    </ScrollContent>
  );
}

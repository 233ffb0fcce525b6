import type { AccidentalPref } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/selectors';

export function useAccidentalPref(): AccidentalPref {
  return useAppSelector(state => selectUser(state)?.accidentalPref ?? 'auto');
}

import { MAX_NAME_LENGTH } from '../../model/accountValidation';

/** The `field` of a `PromptSheet` that asks for a team name. */
export const TEAM_NAME_FIELD = {
  label: 'Team name',
  placeholder: 'Sunday Band',
  autoCapitalize: 'words',
  maxLength: MAX_NAME_LENGTH,
} as const;

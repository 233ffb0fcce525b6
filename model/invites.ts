import { INVITE_CODE_LENGTH } from './accountValidation';

/** Splits `inviteCode` into two groups for reading aloud: "K7QM 4XPD". */
export function formatInviteCode(inviteCode: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)} ${inviteCode.slice(groupLength)}`;
}

export function formatInvitation(teamName: string, inviteCode: string): string {
  return `Join ${teamName} on Psalmkey. Sign in, choose "Join with code" and enter ${formatInviteCode(inviteCode)}.`;
}

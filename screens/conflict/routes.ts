import { ConflictScreen } from './ConflictScreen';

export const conflictModals = {
  Conflict: ConflictScreen,
};

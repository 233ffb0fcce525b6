import type { DateRange } from '../../model/types';
import { getSongUsageCsv } from '../../services/api/songs';
import { requireTeamId } from '../session/selectors';
import type { AppThunk } from '../types';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Resolves with false if the user cancels the Save dialog. */
export function exportSongUsage(range: DateRange): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { api, device }) => {
    const csv = await getSongUsageCsv(api, requireTeamId(getState()), range);
    return device.documentPicker.saveFile({
      name: `Song usage ${range.startDate} to ${range.endDate}.csv`,
      mimeType: 'text/csv',
      text: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
    });
  };
}

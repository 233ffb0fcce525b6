import { createSelector } from '@reduxjs/toolkit';
import { getServiceReminder } from '../../model/reminders';
import type { Reminder } from '../../services/device/types';
import { selectTeamIds, withActiveTeam } from '../cache/selectors';
import { selectSettings } from '../preferences/selectors';
import { selectUpcomingServices } from '../services/selectors';
import { selectTimeZone } from '../teams/selectors';
import type { AppThunk, RootState } from '../types';
import { remindersScheduled } from './slice';

const selectTeamReminders = createSelector(
  [
    selectUpcomingServices,
    (state: RootState) => state.session.user?.id ?? '',
    selectTimeZone,
  ],
  (services, userId, timeZone): Reminder[] =>
    services.flatMap(service => {
      const { id, teamId } = service;
      const reminder = getServiceReminder(service, userId, timeZone);
      return reminder
        ? [{ ...reminder, id: `reminder:${id}`, teamId, serviceId: id }]
        : [];
    }),
);

/** Makes the device's scheduled reminders match the services of every team. */
export function reconcileReminders(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    const teamIds = selectSettings(state).areRemindersOn
      ? selectTeamIds(state).sort()
      : [];
    const reminders = teamIds.flatMap(teamId =>
      selectTeamReminders(withActiveTeam(state, teamId)),
    );
    const remindersJson = JSON.stringify(reminders);
    if (
      !state.session.user ||
      remindersJson === state.notifications.remindersJson
    ) {
      return;
    }
    dispatch(remindersScheduled(remindersJson));
    await device.notifications.setReminders(reminders).catch(() => {
      // The next sync tries again.
      dispatch(remindersScheduled(null));
    });
  };
}

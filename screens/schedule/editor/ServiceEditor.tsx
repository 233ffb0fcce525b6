import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorText } from '../../../components/ErrorText';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { TextField } from '../../../components/TextField';
import { useDevice } from '../../../contexts';
import { validateService } from '../../../model/serviceValidation';
import { waitForSyncState } from '../../../store/conflicts/thunks';
import {
  getServiceDraftFields,
  serviceDraftReducer,
  type ServiceDraft,
} from '../../../store/drafts/serviceDraft';
import { useDraft } from '../../../store/drafts/useDraft';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { selectToday } from '../../../store/services/selectors';
import { createService, updateService } from '../../../store/services/thunks';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Secondary } from '../../../theme';
import { AppScreen } from '../../shared/AppScreen';
import { DateTimeField } from '../../shared/DateTimeField';
import { useDiscardPrompt } from '../../shared/useDiscardPrompt';

type Props = {
  /** Undefined for a new service. */
  serviceId?: string;
  /** Read once, at mount. */
  initialDraft: ServiceDraft;
};

export function ServiceEditor({
  serviceId,
  initialDraft,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { draft, dispatchDraft, isDirty, isRestored, discardDraft } = useDraft(
    `service:${serviceId ?? 'new'}`,
    serviceDraftReducer,
    initialDraft,
  );
  const { discardSheet, allowExit } = useDiscardPrompt({
    isDirty,
    message: "Your changes to this service haven't been saved.",
    onDiscard: discardDraft,
  });
  const errors = validateService(draft);

  const saving = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      return;
    }
    const fields = getServiceDraftFields(draft, timeZone);
    let exitAction = StackActions.pop();
    if (!serviceId) {
      const createdId = await dispatch(
        createService({ ...fields, items: [], bandAssignments: [] }),
      );
      exitAction = StackActions.replace('ServiceDetail', {
        serviceId: createdId,
      });
    } else if (isDirty) {
      await dispatch(updateService(serviceId, () => fields, draft.version));
      if ((await dispatch(waitForSyncState(serviceId))) === 'conflict') {
        exitAction = StackActions.replace('Conflict', { recordId: serviceId });
      }
    }
    discardDraft();
    allowExit();
    navigation.dispatch(exitAction);
  });

  return (
    <AppScreen
      header={
        <Header
          title={serviceId ? 'Edit service' : 'New service'}
          onClose={navigation.goBack}
        >
          <HeaderButton
            label="Save"
            variant="filled"
            isBusy={saving.isPending}
            onPress={() => saving.run()}
          />
        </Header>
      }
    >
      <ScrollContent>
        <ErrorText message={saving.error?.message} />
        {isRestored && (
          <Secondary $color="warning">
            We kept the changes you hadn't saved.
          </Secondary>
        )}
        <TextField
          label="Title"
          value={draft.title}
          error={hasSubmitted || draft.title !== '' ? errors.title : undefined}
          autoCapitalize="words"
          returnKeyType="done"
          selectTextOnFocus={!serviceId}
          onChangeText={value => dispatchDraft({ field: 'title', value })}
        />
        <DateTimeField
          label="Date"
          mode="date"
          value={draft.date}
          error={errors.date}
          hint={
            draft.date < today
              ? 'This date has passed, so the service is listed under Past.'
              : undefined
          }
          onChange={value => dispatchDraft({ field: 'date', value })}
        />
        <DateTimeField
          label="Start time"
          mode="time"
          value={draft.time}
          hint={
            device.getTimeZone() === timeZone
              ? undefined
              : `In the team's time zone, ${timeZone.replaceAll('_', ' ')}.`
          }
          onChange={value => dispatchDraft({ field: 'time', value })}
        />
        <TextField
          label="Notes"
          placeholder="Sound check, theme, anything the team should know"
          value={draft.notes}
          error={errors.notes}
          multiline
          onChangeText={value => dispatchDraft({ field: 'notes', value })}
        />
      </ScrollContent>
      {discardSheet}
    </AppScreen>
  );
}

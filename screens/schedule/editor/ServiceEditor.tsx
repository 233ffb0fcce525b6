import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { TextField } from '../../../components/TextField';
import { useDevice } from '../../../contexts';
import { validateService } from '../../../model/serviceValidation';
import type { Service } from '../../../model/types';
import {
  serviceDraftReducer,
  type ServiceDraft,
} from '../../../store/drafts/serviceDraft';
import { useDraft } from '../../../store/drafts/useDraft';
import { useAppSelector, useAsyncAction } from '../../../store/hooks';
import { selectToday } from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { contentContainerStyle, Secondary } from '../../../theme';
import { AppScreen } from '../../common/AppScreen';
import { DateTimeField } from '../../common/DateTimeField';
import { useDiscardPrompt } from '../../common/useDiscardPrompt';
import { useSaveService } from './useSaveService';

const styles = StyleSheet.create({
  content: { ...contentContainerStyle, gap: 16 },
  notes: { maxHeight: 140 },
});

type Props = {
  /** Undefined for a new service. */
  openedService?: Service;
  /** Read once, at mount. */
  initialDraft: ServiceDraft;
};

export function ServiceEditor({
  openedService,
  initialDraft,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const scrollViewRef = useRef<ScrollView>(null);
  const notesRef = useRef<TextInput>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { draft, dispatchDraft, isDirty, isRestored, discardDraft } = useDraft(
    `service:${openedService?.id ?? 'new'}`,
    serviceDraftReducer,
    initialDraft,
  );
  const { discardSheet, allowExit } = useDiscardPrompt({
    isDirty,
    message: "Your changes to this service haven't been saved.",
    onDiscard: discardDraft,
  });
  const { isDeleted, saveDraft } = useSaveService(openedService);
  const errors = validateService(draft);

  const saving = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (Object.values(errors).some(Boolean)) {
      return;
    }
    if (openedService && !isDirty && !isDeleted) {
      navigation.goBack();
      return;
    }
    await saveDraft(draft, () => {
      discardDraft();
      allowExit();
    });
  });

  // iOS does not scroll a focused multiline input above the keyboard.
  function revealFocusedNotes(): void {
    if (notesRef.current?.isFocused()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <AppScreen
      header={
        <Header
          title={openedService ? 'Edit service' : 'New service'}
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
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={revealFocusedNotes}
      >
        <ErrorText message={saving.error?.message} />
        {isDeleted && (
          <Secondary $color="warning">
            Another leader deleted this service. Save keeps it as a new draft,
            with its setlist.
          </Secondary>
        )}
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
          selectTextOnFocus={!openedService}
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
          ref={notesRef}
          label="Notes"
          style={styles.notes}
          onFocus={revealFocusedNotes}
          placeholder="Sound check, theme, anything the team should know"
          value={draft.notes}
          error={errors.notes}
          multiline
          onChangeText={value => dispatchDraft({ field: 'notes', value })}
        />
      </ScrollView>
      {discardSheet}
    </AppScreen>
  );
}

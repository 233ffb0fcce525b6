import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useIsKeyboardVisible } from '../../navigation/useIsKeyboardVisible';
import { emailSchema, MAX_EMAIL_LENGTH } from '../../model/accountValidation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExpiredEmail } from '../../store/session/selectors';
import { requestCode } from '../../store/session/thunks';
import {
  Column,
  COMPACT_FONT_SCALE,
  ListTitle,
  Secondary,
  Title,
} from '../../theme';
import { useTextForm } from '../common/useTextForm';
import { AuthLayout } from './AuthLayout';

/** Below this window height, the keyboard would cover the button. */
const MIN_FULL_LAYOUT_HEIGHT = 800;

const Logo = styled.Image`
  width: 84px;
  height: 84px;
`;

const Wordmark = styled(Title)`
  font-size: 38px;
  line-height: 46px;
`;

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  const isCompact = isKeyboardVisible && height < MIN_FULL_LAYOUT_HEIGHT;
  const form = useTextForm({
    initialValue: expiredEmail ?? '',
    schema: emailSchema,
    onSubmit: async email => {
      await dispatch(requestCode(email));
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <AuthLayout>
      {!isCompact && (
        <Logo aria-hidden source={require('../../assets/logo.png')} />
      )}
      <Column $gap={8}>
        <Wordmark maxFontSizeMultiplier={COMPACT_FONT_SCALE}>Psalmkey</Wordmark>
        {!isCompact && (
          <ListTitle $font="regular" $color="textSecondary">
            Your team's charts, setlists and schedule, in the right key.
          </ListTitle>
        )}
      </Column>
      <Column $gap={12}>
        <TextField
          label="Email"
          placeholder="name@example.org"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          maxLength={MAX_EMAIL_LENGTH}
          {...form.fieldProps}
        />
        <Button
          label="Email me a code"
          variant="filled"
          isBusy={form.isPending}
          onPress={form.submit}
        />
        {expiredEmail ? (
          <Secondary $color="warning">
            You've been signed out. Sign in again to get back to your charts and
            send any changes you made.
          </Secondary>
        ) : (
          <Secondary>
            No password needed. New here? The same code creates your account.
          </Secondary>
        )}
      </Column>
    </AuthLayout>
  );
}

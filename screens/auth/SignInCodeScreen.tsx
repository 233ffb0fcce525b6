import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { SIGN_IN_CODE_LENGTH } from '../../model/accountValidation';
import { useAppDispatch, useAsyncAction } from '../../store/hooks';
import { requestCode, verifyCode } from '../../store/session/thunks';
import { Body, Column, Secondary, Title } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

const CountdownText = styled(Secondary)`
  padding: 12px 0;
`;

type Props = StaticScreenProps<{ email: string }>;

export function SignInCodeScreen({ route }: Props): ReactElement {
  const { email } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useAsyncAction((enteredCode: string) =>
    dispatch(verifyCode({ email, code: enteredCode })),
  );
  const resend = useAsyncAction(async () => {
    verification.clearError();
    await dispatch(requestCode(email));
    setCode('');
    setHasResent(true);
    countdown.restart();
  });

  function changeCode(digits: string): void {
    // Digits entered after a complete code start a new one.
    const isAfterCompleteCode =
      code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length;
    const newDigits = isAfterCompleteCode ? digits.slice(code.length) : digits;
    const newCode = newDigits.slice(-SIGN_IN_CODE_LENGTH);
    setCode(newCode);
    verification.clearError();
    resend.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      verification.run(newCode);
    }
  }

  return (
    <AuthLayout onBack={navigation.goBack}>
      <Column $gap={8}>
        <Title>Check your email</Title>
        <Body $color="textSecondary" accessibilityLiveRegion="polite">
          We sent a {hasResent ? 'new ' : ''}6-digit code to{'\n'}
          <Body>{email}</Body>
        </Body>
      </Column>
      <Column $gap={12}>
        <CodeInput
          value={code}
          hasError={verification.error?.code === 'invalid_code'}
          onChange={changeCode}
        />
        <ErrorText message={(verification.error ?? resend.error)?.message} />
        <Button
          label="Sign in"
          variant="filled"
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.run(code)}
        />
        {countdown.remainingSeconds > 0 ? (
          <CountdownText $centered>
            Send a new code in 0:
            {String(countdown.remainingSeconds).padStart(2, '0')}
          </CountdownText>
        ) : (
          <Button
            label="Send a new code"
            variant="text"
            isBusy={resend.isPending}
            onPress={() => resend.run()}
          />
        )}
      </Column>
    </AuthLayout>
  );
}

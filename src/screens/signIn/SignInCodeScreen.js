import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {CODE_LENGTH} from '~domain/schemas/signIn';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOperation} from '~hooks/requests/useOperation';
import {SIZES, SPACING} from '~theme';
import {showToast} from '~utils/toast';
import CodeInput from './CodeInput';
import ResendButton from './ResendButton';
import {useRequestCode} from './useRequestCode';

const SignInCodeScreen = ({navigation, route}) => {
  const {email, resendAt} = route.params;
  const {backend} = useAdapters();
  const verifySignInCode = useOperation('verifySignInCode');
  const requestCode = useRequestCode();
  const inputRef = useRef(null);
  const [typedCode, setTypedCode] = useState('');
  const [lastError, setLastError] = useState(null);

  const clearCode = () => inputRef.current?.setValue('');

  const signIn = useAsyncAction(
    async code => {
      setLastError(null);
      const {customToken} = await verifySignInCode({email, code});
      await backend.signIn(customToken);
    },
    {
      onError: error => {
        setLastError(error);
        if (error.code !== 'needs-connection') {
          clearCode();
        }
      },
    },
  );

  const resendCode = useAsyncAction(
    async () => {
      setLastError(null);
      navigation.setParams(await requestCode(email));
      clearCode();
      showToast('We sent you a new code');
    },
    {onError: setLastError},
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Check your email"
          subtitle="Sign in to Crewslip"
          onBack={navigation.goBack}
        />
      }>
      <Card style={styles.card}>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            Enter your code
          </Text>
          <Text color="textSecondary">
            We sent six digits to <Text variant="bodyStrong">{email}</Text>.
            {'\n'}The code works for 10 minutes.
          </Text>
        </Stack>
        <CodeInput
          ref={inputRef}
          onTextChange={setTypedCode}
          onFilled={signIn.run}
        />
        <ErrorNotice error={lastError} />
        <Stack>
          <Button
            label="Continue"
            isDisabled={typedCode.length < CODE_LENGTH}
            isPending={signIn.isPending}
            onPress={() => signIn.run(typedCode)}
          />
          <Row justify="space-between">
            <ResendButton
              key={resendAt}
              resendAt={resendAt}
              isPending={resendCode.isPending}
              onPress={resendCode.run}
            />
            <Button
              variant="link"
              label="Change email"
              onPress={navigation.goBack}
            />
          </Row>
        </Stack>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        Can’t find it? Check your spam folder.
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    gap: SPACING.xl,
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
  },
});

export default SignInCodeScreen;

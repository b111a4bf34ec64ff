import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import {useRef} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Logo from '~assets/Logo';
import {
  Button,
  Card,
  ErrorNotice,
  HeaderSurface,
  LegalLinks,
  ListRow,
  Stack,
  Text,
} from '~components/common';
import {TextField, useSchemaForm} from '~components/form';
import {useAdapters} from '~context/AdaptersContext';
import {codeRequestSchema} from '~domain/schemas/signIn';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {createThemedStyles, SIZES, SPACING} from '~theme';
import {useRequestCode} from './useRequestCode';

const CARD_OVERLAP = 48;

// Keeps the button under the email field above the keyboard.
const KEYBOARD_OFFSET = SIZES.input + SIZES.button + SPACING.xl;

const SignInScreen = ({navigation}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {clock} = useAdapters();
  const {control, handleSubmit} = useSchemaForm(codeRequestSchema, {email: ''});
  const requestCode = useRequestCode();
  const lastRequestRef = useRef(null);

  const sendCode = useAsyncAction(
    async ({email}) => {
      // The server would refuse a second request this soon; the first code works.
      const lastRequest = lastRequestRef.current;
      if (lastRequest?.email !== email || clock.now() >= lastRequest.resendAt) {
        lastRequestRef.current = await requestCode(email);
      }
      navigation.navigate('SignInCode', lastRequestRef.current);
    },
    {onError: null},
  );
  const submitForm = handleSubmit(sendCode.run);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}>
        <HeaderSurface style={styles.header}>
          <Logo height={92} />
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            style={styles.productName}>
            Crewslip
          </Text>
          <Text color="onHeaderSecondary" align="center">
            {'Quotes, jobs and invoices\nfor you and your crew.'}
          </Text>
        </HeaderSurface>
        <Stack
          style={[styles.content, {paddingBottom: insets.bottom + SPACING.xs}]}>
          <Card style={styles.card}>
            <Stack gap="xs">
              <Text role="heading" variant="title">
                Sign in
              </Text>
              <Text color="textSecondary">
                {'We’ll email you a six-digit code.\nNo password to remember.'}
              </Text>
            </Stack>
            <TextField
              control={control}
              name="email"
              label="Email"
              type="email"
              icon={Mail}
              placeholder="you@example.com"
              onSubmitEditing={submitForm}
            />
            <ErrorNotice error={sendCode.error} />
            <Button
              label="Email me a code"
              isPending={sendCode.isPending}
              onPress={submitForm}
            />
            <Text variant="caption" color="textSecondary" align="center">
              New here? The same code creates your account.
            </Text>
          </Card>
          <ListRow
            icon={Users}
            title="Joining a crew?"
            subtitle="Use the email your invite was sent to."
            style={styles.crewHint}
          />
          <LegalLinks />
        </Stack>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarFill, {height: insets.top}]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  container: {flexGrow: 1},
  statusBarFill: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.header,
  },
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 44,
    paddingBottom: CARD_OVERLAP + 48,
  },
  productName: {marginTop: SPACING.md},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.gutter,
  },
  card: {gap: SPACING.lg, padding: SPACING.xl},
  crewHint: {marginBottom: 'auto', paddingHorizontal: SPACING.xl},
}));

export default SignInScreen;

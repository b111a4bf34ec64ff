import LogOut from 'lucide-react-native/icons/log-out';
import DeleteAccountLink from '~components/account/DeleteAccountLink';
import ProfileFields from '~components/business/ProfileFields';
import {useLogoUpload} from '~components/business/useLogoUpload';
import {Button, IconButton, useConfirm} from '~components/common';
import {TextField} from '~components/form';
import {useSession} from '~context/SessionContext';
import SetupStep from './SetupStep';

const ProfileStep = ({navigation, form}) => {
  const {user, signOut} = useSession();
  const confirm = useConfirm();
  const logoUpload = useLogoUpload(form);
  // A former member returns to DeactivatedScreen, whose sign-out warns about
  // their unsynced work.
  const canGoBack = Boolean(navigation.getParent());

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your business isn’t set up yet, so what you typed here won’t be kept.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  };

  return (
    <SetupStep
      stepIndex={0}
      subtitle={user.email}
      onBack={canGoBack ? navigation.goBack : undefined}
      actions={
        !canGoBack && (
          <IconButton
            variant="header"
            icon={LogOut}
            label="Sign out"
            onPress={confirmSignOut}
          />
        )
      }
      heading="Tell us about your business"
      description="Clients see this on everything you send."
      footer={
        <Button
          label="Continue"
          disabledReason={logoUpload.disabledReason}
          onPress={form.handleSubmit(() => navigation.navigate('SetupBilling'))}
        />
      }>
      <TextField
        control={form.control}
        name="ownerName"
        label="Your name"
        type="name"
      />
      <ProfileFields control={form.control} logoUpload={logoUpload} />
      <DeleteAccountLink />
    </SetupStep>
  );
};

export default ProfileStep;

import {Button} from '~components/common';
import {useConfirmSignOut} from '~hooks/members/useConfirmSignOut';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useCountStoredChanges} from '~hooks/store/useCountStoredChanges';

/** Signs out a user who has no open account. */
const SignOutButton = () => {
  const confirmSignOut = useConfirmSignOut();
  const countStoredChanges = useCountStoredChanges();
  const {run} = useAsyncAction(async () =>
    confirmSignOut(await countStoredChanges()),
  );
  return <Button label="Sign out" variant="link" onPress={run} />;
};

export default SignOutButton;

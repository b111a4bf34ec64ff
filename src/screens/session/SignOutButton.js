import {Button} from '~components/common';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {useConfirmSignOut} from '~hooks/useConfirmSignOut';
import {useCountStoredChanges} from '~hooks/useCountStoredChanges';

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

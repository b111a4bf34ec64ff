import {useAdapters} from '~context/AdaptersContext';
import {CODE_REQUEST_INTERVAL_MS} from '~domain/schemas/signIn';
import {useOperation} from '~hooks/requests/useOperation';

/** The returned function resolves to the params of the SignInCode route. */
export function useRequestCode() {
  const {clock} = useAdapters();
  const requestSignInCode = useOperation('requestSignInCode');
  return async function requestCode(email) {
    await requestSignInCode({email});
    return {email, resendAt: clock.now() + CODE_REQUEST_INTERVAL_MS};
  };
}

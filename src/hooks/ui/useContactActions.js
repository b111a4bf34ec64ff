import {Linking} from 'react-native';
import {useAdapters} from '~context/AdaptersContext';
import {AppError} from '~errors/AppError';
import {showErrorToast} from '~utils/toast';

/** Returns the first number in `phone`, without formatting or an extension. */
function getDialString(phone) {
  const [firstNumber = ''] = phone.match(/\+?[\s(]*\d[\d\s().-]*/) ?? [];
  return firstNumber.replace(/[^\d+]/g, '');
}

function showOpenError(error) {
  showErrorToast(new AppError('no-handler-app', error.message));
}

/** Returns functions that open the phone's dialler, messages, mail and maps. */
export function useContactActions() {
  const {device} = useAdapters();
  const openUrl = url => Linking.openURL(url).catch(showOpenError);

  return {
    callPhone: phone => openUrl(`tel:${getDialString(phone)}`),
    composeText: phone => openUrl(`sms:${getDialString(phone)}`),
    composeEmail: email => openUrl(`mailto:${email}`),
    openDirections: address =>
      device.openDirections(address).catch(showOpenError),
  };
}

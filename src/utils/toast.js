import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from '~errors/getErrorMessage';

const VISIBILITY_TIME_MS = {success: 3000, error: 6000};

let visibleToast = null;

function presentToast(type, text) {
  visibleToast = {
    type,
    text1: text,
    visibilityTime: VISIBILITY_TIME_MS[type],
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(text) {
  presentToast('success', text);
}

export function showErrorToast(error) {
  presentToast('error', getErrorMessage(error));
}

/**
 * A sheet has its own toast outlet, which unmounts with it. Call this when the
 * sheet opens; the returned function moves its toast to the outlet underneath.
 */
export function prepareToastTransfer() {
  const earlierToast = visibleToast;
  return () => {
    if (visibleToast && visibleToast !== earlierToast) {
      Toast.show(visibleToast);
    }
  };
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {getErrorMessage} from '~errors/getErrorMessage';
import EmptyListPrompt from './EmptyListPrompt';

const ErrorView = ({title = 'This didn’t load', error, onRetry}) => (
  <EmptyListPrompt
    icon={TriangleAlert}
    tone="red"
    title={title}
    message={getErrorMessage(error)}
    action={onRetry && {label: 'Retry', icon: RotateCw, onPress: onRetry}}
  />
);

export default ErrorView;

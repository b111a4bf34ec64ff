import {getErrorMessage} from '~errors/getErrorMessage';
import Notice from './Notice';

/** Shows a failed request inline. Renders nothing without an `error`. */
const ErrorNotice = ({error}) =>
  error ? <Notice tone="red" message={getErrorMessage(error)} /> : null;

export default ErrorNotice;

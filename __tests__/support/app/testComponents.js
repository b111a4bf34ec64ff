import {View} from 'react-native';

/**
 * Each native component becomes a View with its name as `testID`, so that a
 * test can read its props and fire its callbacks.
 */
export const TEST_COMPONENTS = Object.fromEntries(
  ['BarChart', 'DatePicker', 'HtmlView', 'PdfView', 'SignaturePad'].map(
    name => [name, props => <View testID={name} {...props} />],
  ),
);

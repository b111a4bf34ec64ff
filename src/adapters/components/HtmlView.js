import {WebView} from 'react-native-webview';

// The library opens every URL outside this list in the system browser.
const ORIGIN_WHITELIST = ['about:*'];

const HtmlView = ({html}) => (
  <WebView
    source={{html}}
    originWhitelist={ORIGIN_WHITELIST}
    javaScriptEnabled={false}
    dataDetectorTypes={['none']}
  />
);

export default HtmlView;

import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import {useCallback, useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {WebView} from 'react-native-webview';
import {EmptyListPrompt, ErrorView, LoadingView} from '~components/common';
import {showErrorToast} from '~utils/toast';
import {createNamedCopy} from '../fileSystem';
import {sharing} from '../sharing';

const IosPdfView = ({uri, fileName}) => {
  const [copy, setCopy] = useState({});

  useEffect(() => {
    createNamedCopy({uri, fileName}).then(
      copyUri => setCopy({uri: copyUri}),
      error => setCopy({error}),
    );
  }, [uri, fileName]);

  if (copy.error) {
    return <ErrorView error={copy.error} />;
  }
  return copy.uri ? (
    <WebView source={{uri: copy.uri}} originWhitelist={['file://*']} />
  ) : (
    <LoadingView />
  );
};

/** Android's WebView cannot display a PDF, so the system viewer opens it. */
const AndroidPdfView = ({uri, fileName}) => {
  const openViewer = useCallback(() => {
    sharing
      .viewFile({uri, fileName, contentType: 'application/pdf'})
      .catch(showErrorToast);
  }, [uri, fileName]);

  useEffect(openViewer, [openViewer]);

  return (
    <EmptyListPrompt
      icon={FileText}
      title={fileName}
      message="This opens in your phone’s PDF viewer."
      action={{label: 'Open PDF', icon: ExternalLink, onPress: openViewer}}
    />
  );
};

const PlatformPdfView = Platform.select({
  android: AndroidPdfView,
  ios: IosPdfView,
});

// The key reloads the WebView when a new file has the same `fileName`.
const PdfView = props => <PlatformPdfView key={props.uri} {...props} />;

export default PdfView;

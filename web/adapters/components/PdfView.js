import {useEffect, useState} from 'react';
import {reportError} from '~errors/reportError';
import {readBlob} from '../fileStore';
import DocumentFrame from './DocumentFrame';

/** A stored file can lack a content type, and a frame would show it as text. */
async function createPdfUrl(uri) {
  const blob = new Blob([await readBlob(uri)], {type: 'application/pdf'});
  return URL.createObjectURL(blob);
}

const PdfView = ({uri, fileName}) => {
  const [pdfUrl, setPdfUrl] = useState(null);

  useEffect(() => {
    const pendingUrl = createPdfUrl(uri).catch(reportError);
    pendingUrl.then(setPdfUrl);
    return () => {
      pendingUrl.then(URL.revokeObjectURL);
    };
  }, [uri]);

  return pdfUrl ? (
    <DocumentFrame title={fileName} src={`${pdfUrl}#toolbar=0&view=FitH`} />
  ) : null;
};

export default PdfView;

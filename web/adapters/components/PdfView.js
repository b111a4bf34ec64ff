import DocumentFrame from './DocumentFrame';

const PdfView = ({uri, fileName}) => (
  <DocumentFrame title={fileName} src={`${uri}#toolbar=0&view=FitH`} />
);

export default PdfView;

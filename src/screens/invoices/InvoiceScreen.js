import InvoiceDetail from '~components/invoices/InvoiceDetail';
import DocumentScreen from '../documents/DocumentScreen';

const InvoiceScreen = ({route}) => (
  <DocumentScreen
    kind="invoice"
    documentId={route.params.invoiceId}
    renderDetail={invoice => <InvoiceDetail invoice={invoice} />}
  />
);

export default InvoiceScreen;

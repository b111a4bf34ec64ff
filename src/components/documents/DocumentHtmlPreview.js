import {useAdapters} from '~context/AdaptersContext';
import {getPrintedBusiness} from '~domain/documents/snapshot';
import {useInvoicePayments} from '~hooks/documents/useInvoicePayments';
import {usePublicUrl} from '~hooks/documents/usePublicUrl';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';
import {renderPreviewHtml} from './renderPreviewHtml';

/** Renders `document` on the phone, with its queued changes. */
const DocumentHtmlPreview = ({kind, document}) => {
  const {HtmlView} = useAdapters().components;
  const business = useBusiness();
  const today = useToday();
  const client = useRecord('clients', document.clientId);
  const payments = useInvoicePayments(document);
  const publicUrl = usePublicUrl(kind, document);
  const logo = useMediaUri(getPrintedBusiness(document, business).logoUrl, {
    asDataUrl: true,
  });
  const signature = useMediaUri(document.approvalSignatureUrl, {
    asDataUrl: true,
  });
  const html = renderPreviewHtml({
    kind,
    document,
    business,
    client,
    payments,
    today,
    publicUrl,
    logo: logo.uri,
    signature: signature.uri ?? document.signature,
  });

  return <HtmlView html={html} />;
};

export default DocumentHtmlPreview;

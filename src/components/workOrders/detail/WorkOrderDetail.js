import {useNavigation} from '@react-navigation/native';
import ThreadButton from '~components/chat/ThreadButton';
import {
  Button,
  Columns,
  MenuButton,
  Screen,
  ScreenHeader,
} from '~components/common';
import RelatedDocument from '~components/documents/RelatedDocument';
import ConflictNotice from '~components/schedule/ConflictNotice';
import SignatureCard from '~components/signatures/SignatureCard';
import ChecklistCard from './ChecklistCard';
import SiteCard from './SiteCard';
import NotesCard from './NotesCard';
import PhotosCard from './PhotosCard';
import {useWorkOrderActions} from './useWorkOrderActions';

const WorkOrderDetail = ({workOrder}) => {
  const navigation = useNavigation();
  const {footerActions, menuActions, editWorkOrder} =
    useWorkOrderActions(workOrder);

  return (
    <Screen
      header={
        <ScreenHeader
          title={workOrder.title}
          subtitle={workOrder.clientName}
          actions={
            <>
              <ThreadButton workOrderId={workOrder.id} />
              {menuActions && (
                <MenuButton title={workOrder.title} actions={menuActions} />
              )}
            </>
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        footerActions.length > 0 && (
          <Columns>
            {footerActions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </Columns>
        )
      }>
      {workOrder.status !== 'completed' && (
        <ConflictNotice
          workOrder={workOrder}
          action={editWorkOrder && {label: 'Change', onPress: editWorkOrder}}
        />
      )}
      <SiteCard workOrder={workOrder} onEdit={editWorkOrder} />
      {workOrder.status === 'completed' && (
        <SignatureCard
          signerName={workOrder.signerName}
          signedAt={workOrder.completedAt}
          url={workOrder.signatureUrl}
          dataUrl={workOrder.signature}
        />
      )}
      {workOrder.checklist.length > 0 && (
        <ChecklistCard workOrder={workOrder} />
      )}
      <PhotosCard workOrderId={workOrder.id} />
      <NotesCard workOrder={workOrder} />
      {/* A crew phone has no quotes or invoices, so these render nothing there. */}
      <RelatedDocument
        label="Quote"
        kind="quote"
        documentId={workOrder.quoteId}
      />
      <RelatedDocument
        label="Invoice"
        kind="invoice"
        documentId={workOrder.invoiceId}
      />
    </Screen>
  );
};

export default WorkOrderDetail;

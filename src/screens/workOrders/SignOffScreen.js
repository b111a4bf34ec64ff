import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Button,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '~components/common';
import {useDiscardGuard, useSchemaForm} from '~components/form';
import SignerFields from '~components/signatures/SignerFields';
import SignOffSummary from '~components/workOrders/SignOffSummary';
import {signOffSchema} from '~domain/schemas/workOrder';
import {useIsOnline} from '~hooks/requests/useIsOnline';
import {useRecord} from '~hooks/store/useRecords';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useGetNow} from '~hooks/store/useTime';
import {ICON_SIZES} from '~theme';
import {showToast} from '~utils/toast';

/** In a shorter window the summary goes last, so that the whole pad is visible. */
const TALL_WINDOW_HEIGHT = 780;

/** Stays usable if an unassignment removes the work order while the client signs. */
const SignOffScreen = ({navigation, route}) => {
  const {workOrderId} = route.params;
  const workOrder = useRecord('workOrders', workOrderId);
  const getNow = useGetNow();
  const isOnline = useIsOnline();
  const {updateRecord} = useRecordWriter();
  const [isDrawing, setIsDrawing] = useState(false);
  const {control, formState, handleSubmit} = useSchemaForm(signOffSchema, {
    signerName: '',
    signature: '',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const summary = workOrder && <SignOffSummary workOrder={workOrder} />;

  const completeWorkOrder = handleSubmit(signOff => {
    updateRecord('workOrders', workOrderId, {
      ...signOff,
      status: 'completed',
      completedAt: getNow(),
    });
    showToast('Job completed');
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      isScrollLocked={isDrawing}
      header={
        <ScreenHeader
          title="Client sign-off"
          subtitle="Hand the phone to your client"
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          {!isOnline && (
            <Row gap="xs" justify="center">
              <Icon
                icon={Smartphone}
                size={ICON_SIZES.xs}
                color="textSecondary"
              />
              <Text variant="caption" color="textSecondary">
                Saves on this phone and syncs when you’re online.
              </Text>
            </Row>
          )}
          <Button
            label="Confirm and complete"
            icon={CircleCheck}
            onPress={completeWorkOrder}
          />
        </>
      }>
      {isWindowTall && summary}
      <SignerFields
        control={control}
        nameField="signerName"
        nameLabel="Signer’s name"
        statement="By signing, I confirm this work is complete."
        onDrawingChange={setIsDrawing}
      />
      {!isWindowTall && summary}
    </Screen>
  );
};

export default SignOffScreen;

import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {IconButton, ScreenHeader} from '~components/common';
import {TEAM_CHANNEL_TITLE} from '~domain/chat/messages';
import {getFirstName, joinDetails} from '~domain/text';
import {canReadWorkOrder} from '~domain/workOrders/access';
import {useMembers} from '~hooks/members/useMembers';

const ThreadHeader = ({workOrder}) => {
  const navigation = useNavigation();
  const {activeMembers} = useMembers();
  const participantNames = activeMembers
    .filter(member => !workOrder || canReadWorkOrder(member, workOrder))
    .map(member => getFirstName(member.name));

  const openWorkOrder = () => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute?.name === 'WorkOrder' &&
      previousRoute.params.workOrderId === workOrder.id
    ) {
      navigation.goBack();
    } else {
      navigation.navigate('WorkOrder', {workOrderId: workOrder.id});
    }
  };

  return (
    <ScreenHeader
      title={workOrder?.title ?? TEAM_CHANNEL_TITLE}
      subtitle={joinDetails(
        workOrder && 'Job chat',
        participantNames.join(', '),
      )}
      actions={
        workOrder && (
          <IconButton
            icon={ClipboardList}
            label="Open work order"
            variant="header"
            onPress={openWorkOrder}
          />
        )
      }
      onBack={navigation.goBack}
    />
  );
};

export default ThreadHeader;

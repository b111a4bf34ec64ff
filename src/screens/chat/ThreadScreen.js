import Thread from '~components/chat/Thread';
import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import {TEAM_CHANNEL} from '~domain/chat/messages';
import {useRecord} from '~hooks/store/useRecords';

const ThreadScreen = ({route}) => {
  const {channel} = route.params;
  const workOrder = useRecord('workOrders', channel);

  return workOrder || channel === TEAM_CHANNEL ? (
    <Thread key={channel} channel={channel} workOrder={workOrder} />
  ) : (
    <MissingRecordScreen title="Job chat" />
  );
};

export default ThreadScreen;

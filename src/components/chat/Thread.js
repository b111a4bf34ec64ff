import {ScrollView, StyleSheet} from 'react-native';
import {Screen} from '~components/common';
import {useMarkThreadRead, useThread} from '~hooks/chat/useThread';
import Composer from './Composer';
import EmptyThread from './EmptyThread';
import MessageList from './MessageList';
import ThreadHeader from './ThreadHeader';

/** `workOrder` is null for the team channel. */
const Thread = ({channel, workOrder}) => {
  const {messages, history} = useThread(channel);
  useMarkThreadRead(channel);

  return (
    <Screen
      isScrollable={false}
      header={<ThreadHeader workOrder={workOrder} />}
      footer={<Composer channel={channel} />}>
      {messages.length > 0 ? (
        <MessageList messages={messages} history={history} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyThread
            workOrder={workOrder}
            hasFirstPage={history.hasFirstPage}
          />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
});

export default Thread;

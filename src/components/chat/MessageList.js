import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {IconButton} from '~components/common';
import PhotoViewer from '~components/photos/PhotoViewer';
import {getMessagePhoto} from '~domain/chat/messages';
import {buildThreadRows} from '~domain/chat/threadRows';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {RADII, SPACING} from '~theme';
import HistoryStatus from './HistoryStatus';
import MessageRow from './MessageRow';

/** Beyond this offset the user is reading history, and a received message does not scroll. */
const AUTOSCROLL_THRESHOLD = 120;

const CONTENT_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
};

const getRowKey = row => row.message.id;

/**
 * The list is inverted, so the newest message stays visible when the keyboard
 * opens. It is a FlatList, because an inverted FlashList reverses a mouse wheel.
 */
const MessageList = ({messages, history}) => {
  const {timeZone} = useBusiness();
  const today = useToday();
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [openMessageId, setOpenMessageId] = useState(null);
  const openMessage = messages.find(({id}) => id === openMessageId);
  const rows = useMemo(
    () => buildThreadRows(messages, timeZone).reverse(),
    [messages, timeZone],
  );
  const newestMessage = messages.at(-1);
  const queuedMessageId = newestMessage.syncedAt ? null : newestMessage.id;

  useEffect(() => {
    if (queuedMessageId) {
      listRef.current.scrollToOffset({offset: 0});
    }
  }, [queuedMessageId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({item}) => (
          <MessageRow row={item} today={today} onOpenPhoto={setOpenMessageId} />
        )}
        ListFooterComponent={<HistoryStatus history={history} />}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        onEndReached={history.hasOlder ? history.loadOlder : undefined}
        onScroll={({nativeEvent}) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
      />
      {isScrolledBack && (
        <IconButton
          icon={ArrowDown}
          label="Jump to latest"
          variant="accent"
          style={styles.jumpButton}
          onPress={() => listRef.current.scrollToOffset({offset: 0})}
        />
      )}
      {openMessage && (
        <PhotoViewer
          photos={[getMessagePhoto(openMessage)]}
          onClose={() => setOpenMessageId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  jumpButton: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
  },
});

export default MessageList;

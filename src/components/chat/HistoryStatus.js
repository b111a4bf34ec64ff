import {StyleSheet} from 'react-native';
import {Button, ErrorNotice, Stack, Text} from '~components/common';
import {useIsOnline} from '~hooks/requests/useIsOnline';
import {SPACING} from '~theme';

/** Rendered above the oldest loaded message. `history` comes from `useThread`. */
const HistoryStatus = ({history}) => {
  const {hasFirstPage, hasOlder, isPending, error, loadOlder} = history;
  const isOnline = useIsOnline();

  return (
    <Stack gap="xs" style={styles.status}>
      {isOnline && hasOlder && (
        <>
          <ErrorNotice error={error} />
          <Button
            variant="link"
            label="Load earlier messages"
            isPending={isPending}
            onPress={loadOlder}
          />
        </>
      )}
      {!isOnline && (hasOlder || !hasFirstPage) && (
        <Text variant="caption" color="textSecondary" align="center">
          Any earlier messages load when you’re online.
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  status: {paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md},
});

export default HistoryStatus;

import {StyleSheet} from 'react-native';
import {
  Avatar,
  Card,
  ListRow,
  Stack,
  Text,
  UnsyncedMarker,
} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced} from '~hooks/store/useRecords';
import {SPACING, TILE_SIZES} from '~theme';

const ClientCard = ({client, balance, onPress}) => {
  const business = useBusiness();
  const isUnsynced = useIsUnsynced('clients', client.id);

  return (
    <Card style={styles.card} onPress={onPress}>
      <ListRow
        leading={<Avatar name={client.name} size={TILE_SIZES.md} />}
        title={client.name}
        subtitle={client.address || client.phone || client.email}
        footer={isUnsynced && <UnsyncedMarker />}
        trailing={
          balance > 0 && (
            <Stack gap="xxs" align="flex-end">
              <Text variant="bodyStrong">{formatMoney(balance, business)}</Text>
              <Text variant="small" color="textSecondary">
                unpaid
              </Text>
            </Stack>
          )
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});

export default ClientCard;

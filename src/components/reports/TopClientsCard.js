import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {ListRow, SectionCard, Text} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {rankClients} from '~domain/reports/revenue';
import {useInvoicesById} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {createThemedStyles, RADII} from '~theme';

const TOP_CLIENT_COUNT = 5;

const ClientRow = ({clientId, amount, rank, range}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const business = useBusiness();
  const client = useRecord('clients', clientId);

  return (
    <ListRow
      leading={
        <View style={styles.rank}>
          <Text variant="smallStrong" color="onMuted">
            {rank}
          </Text>
        </View>
      }
      title={client?.name}
      value={formatMoney(amount, business)}
      onPress={() => navigation.navigate('RevenueReport', {range, clientId})}
    />
  );
};

const TopClientsCard = ({range, entries}) => {
  const invoicesById = useInvoicesById();
  const topClients = useMemo(
    () => rankClients(entries, invoicesById).slice(0, TOP_CLIENT_COUNT),
    [entries, invoicesById],
  );

  return (
    <SectionCard title="Top clients" detail="By amount paid">
      {topClients.map((client, index) => (
        <ClientRow
          key={client.clientId}
          {...client}
          rank={index + 1}
          range={range}
        />
      ))}
      {topClients.length === 0 && (
        <ListRow
          title="No client paid in these dates"
          titleColor="textSecondary"
        />
      )}
    </SectionCard>
  );
};

const useStyles = createThemedStyles(colors => ({
  rank: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
  },
}));

export default TopClientsCard;

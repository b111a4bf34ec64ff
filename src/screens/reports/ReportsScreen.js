import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Screen} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import AgingCard from '~components/reports/AgingCard';
import DateRangeField from '~components/reports/DateRangeField';
import ReceivablesCard from '~components/reports/ReceivablesCard';
import RevenueCard from '~components/reports/RevenueCard';
import TopClientsCard from '~components/reports/TopClientsCard';
import WinRateCard from '~components/reports/WinRateCard';
import {getPresetRange} from '~domain/reports/dateRanges';
import {useRevenueEntries} from '~hooks/reports/useReports';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';

const ReportsScreen = () => {
  const business = useBusiness();
  const today = useToday();
  const [{preset, customRange}, setSelection] = useState({
    preset: 'last6Months',
  });
  const range = useMemo(
    () => customRange ?? getPresetRange(preset, today),
    [customRange, preset, today],
  );
  const entries = useRevenueEntries(range);

  return (
    <Screen
      header={<TabScreenHeader title="Reports" subtitle={business.name} />}>
      <DateRangeField
        range={range}
        currentPreset={preset}
        onChange={setSelection}
      />
      <RevenueCard range={range} entries={entries} />
      <Row gap="md" align="stretch" style={styles.metrics}>
        <ReceivablesCard />
        <WinRateCard range={range} />
      </Row>
      <TopClientsCard range={range} entries={entries} />
      <AgingCard />
    </Screen>
  );
};

const styles = StyleSheet.create({
  metrics: {flexWrap: 'wrap'},
});

export default ReportsScreen;

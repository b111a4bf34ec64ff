import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '~components/common';
import {hasYearEnded} from '~domain/archive/yearClose';
import {formatCount, joinDetails} from '~domain/text';
import {useToday} from '~hooks/store/useTime';
import {SPACING} from '~theme';
import DisclosureRow from './DisclosureRow';
import MonthSection from './MonthSection';
import YearCloseStatus from './YearCloseStatus';

const YearCard = ({group, isInitiallyExpanded}) => {
  const {year, pack, pdfCount, months} = group;
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card style={styles.card}>
      <DisclosureRow
        label={year}
        detail={joinDetails(formatCount(pdfCount, 'PDF'), pack && '1 pack')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="subheading">{year}</Text>
      </DisclosureRow>
      {isExpanded && hasYearEnded(year, today) && (
        <View style={styles.yearClose}>
          <YearCloseStatus year={year} pack={pack} />
        </View>
      )}
      {isExpanded &&
        months.map(({month, items}) => (
          <MonthSection key={month} items={items} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  yearClose: {paddingBottom: SPACING.md},
});

export default YearCard;

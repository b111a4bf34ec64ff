import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Text} from '~components/common';
import {formatCount} from '~domain/text';
import DisclosureRow from './DisclosureRow';
import MonthSection from './MonthSection';

const YearCard = ({group: {year, pdfCount, months}, isInitiallyExpanded}) => {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card style={styles.card}>
      <DisclosureRow
        label={year}
        detail={formatCount(pdfCount, 'PDF')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Text variant="subheading">{year}</Text>
      </DisclosureRow>
      {isExpanded &&
        months.map(({month, items}) => (
          <MonthSection key={month} items={items} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
});

export default YearCard;

import {StyleSheet, View} from 'react-native';
import BusinessLogo from '~components/business/BusinessLogo';
import {Row, SectionCard, Stack, Text} from '~components/common';
import TotalRows from '~components/documents/TotalRows';
import {SPACING} from '~theme';
import TotalsPanel from './TotalsPanel';

const Caption = ({lines}) => {
  const text = lines.filter(Boolean).join('\n');
  return text ? (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  ) : null;
};

const TextCard = ({title, text}) =>
  text ? (
    <SectionCard title={title}>
      <Text style={styles.section}>{text}</Text>
    </SectionCard>
  ) : null;

/** Everything that the client signs for, from a document `view`. No text is truncated. */
const QuoteReview = ({view: {business, client, ...view}}) => (
  <>
    <SectionCard>
      <Row gap="md" align="flex-start" style={styles.section}>
        {business.logo && <BusinessLogo logoUrl={business.logo} />}
        <View style={styles.texts}>
          <Text variant="largeStrong">{business.name}</Text>
          <Caption
            lines={[
              ...business.addressLines,
              business.contact,
              business.taxNumber,
            ]}
          />
        </View>
      </Row>
      <View style={styles.section}>
        <Text variant="bodyMedium">{`${view.clientLabel} ${client.name}`}</Text>
        <Caption lines={[...client.addressLines, view.headline.caption]} />
      </View>
    </SectionCard>
    <SectionCard title="Work and parts">
      {view.lineItems.map(({description, summary, amount}, index) => (
        <Row key={index} gap="md" align="flex-start" style={styles.section}>
          <Stack gap="xxs" style={styles.texts}>
            <Text variant="bodyMedium">{description}</Text>
            <Caption lines={[summary]} />
          </Stack>
          <Text variant="bodyStrong">{amount}</Text>
        </Row>
      ))}
    </SectionCard>
    <TotalsPanel>
      <TotalRows rows={[...view.totalRows, view.finalRow]} />
    </TotalsPanel>
    <TextCard title="Notes" text={view.notes} />
    <TextCard title="Terms" text={view.terms} />
  </>
);

const styles = StyleSheet.create({
  section: {paddingVertical: SPACING.md},
  texts: {flex: 1},
});

export default QuoteReview;

import {Row, Text} from '~components/common';

/** `rows` are `{label, value}`. The last one is emphasized. */
const TotalRows = ({rows}) =>
  rows.map(row => {
    const isLast = row === rows.at(-1);
    return (
      <Row
        key={row.label}
        accessible
        role="group"
        aria-label={`${row.label}, ${row.value}`}
        justify="space-between">
        <Text
          variant={isLast ? 'subheading' : 'caption'}
          color={isLast ? 'text' : 'onBandSecondary'}>
          {row.label}
        </Text>
        <Text variant={isLast ? 'title' : 'captionMedium'}>{row.value}</Text>
      </Row>
    );
  });

export default TotalRows;

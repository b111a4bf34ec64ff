import {View} from 'react-native';
import {Row, Text} from '~components/common';
import {createThemedStyles, RADII, SPACING} from '~theme';

/** Draws `rows` as a spreadsheet. The first row is the header. */
const ExampleTable = ({rows}) => {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <Row
          key={cells[0]}
          accessible
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map(cell => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              style={styles.cell}>
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
  },
  row: {padding: SPACING.sm},
  header: {backgroundColor: colors.band},
  body: {borderTopWidth: 1, borderColor: colors.border},
  cell: {flex: 1},
}));

export default ExampleTable;

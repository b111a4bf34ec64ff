import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from '~components/common';
import {formatDate, formatTime} from '~domain/dates/format';
import {createThemedStyles} from '~theme';

/** Draws the grid lines. With `onBook`, the cells of bookable columns are buttons. */
const GridCells = ({
  rows,
  columns,
  startIndex,
  endIndex,
  columnWidth,
  business,
  onBook,
}) => {
  const styles = useStyles();
  return rows.map(row => {
    const rowLabel = `${formatDate(row.date, business, 'shortWeekday')}, ${formatTime(row.start, business)}`;
    const style = [styles.cell, {width: columnWidth, height: row.height}];
    return (
      <View
        key={row.top}
        style={[styles.row, {marginLeft: startIndex * columnWidth}]}>
        {columns
          .slice(startIndex, endIndex)
          .map(column =>
            onBook && column.isBookable ? (
              <Pressable
                key={column.id}
                aria-label={`Book ${column.name}, ${rowLabel}`}
                style={style}
                onPress={() => onBook(column, row)}
              />
            ) : (
              <View
                key={column.id}
                style={[style, !column.isBookable && styles.unavailable]}
              />
            ),
          )}
      </View>
    );
  });
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    // Shows through a pressed cell.
    backgroundColor: colors.inputOutline,
  },
  cell: {
    borderBottomWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unavailable: {backgroundColor: colors.page},
}));

export default memo(GridCells);

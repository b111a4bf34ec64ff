import {StyleSheet} from 'react-native';
import {FieldFrame, ListRow, Row, SelectionMark} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {describeTaxStatus} from './describeTaxStatus';
import QuantityStepper from './QuantityStepper';

/** `selection` is `{quantityText, error}` while the item is selected. */
const CatalogOptionRow = ({catalogItem, selection, onSelect, onDeselect}) => {
  const business = useBusiness();
  const isSelected = Boolean(selection);

  return (
    <FieldFrame error={selection?.error}>
      <Row>
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          leading={<SelectionMark isSelected={isSelected} />}
          title={catalogItem.description}
          subtitle={joinDetails(
            formatMoney(catalogItem.unitPrice, business),
            describeTaxStatus(catalogItem, business),
          )}
          hasChevron={false}
          style={styles.option}
          onPress={isSelected ? onDeselect : () => onSelect('1')}
        />
        {isSelected && (
          <QuantityStepper
            itemName={catalogItem.description}
            value={selection.quantityText}
            onChange={onSelect}
            onRemove={onDeselect}
          />
        )}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  option: {flex: 1},
});

export default CatalogOptionRow;

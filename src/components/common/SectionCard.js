import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '~theme';
import Button from './Button';
import Card from './Card';
import Divider from './Divider';
import Row from './Row';
import Text from './Text';

/**
 * A card of rows with dividers between them. Beside the title it shows either
 * a `detail` text or an `action` link of `{label, onPress}`.
 */
const SectionCard = ({title, detail, action, children}) => (
  <Card style={styles.card}>
    {title ? (
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="largeStrong">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="link" isCompact {...action} />}
      </Row>
    ) : null}
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {(Boolean(title) || index > 0) && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xxs},
  header: {minHeight: SIZES.touchTarget},
});

export default SectionCard;

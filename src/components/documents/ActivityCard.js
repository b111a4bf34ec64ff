import {View} from 'react-native';
import {Button, IconTile, Row, SectionCard, Text} from '~components/common';
import {formatEventDate} from '~domain/dates/relativeFormat';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {createThemedStyles, SPACING, TILE_SIZES} from '~theme';

const getSortTime = event => event.time ?? Number.MAX_SAFE_INTEGER;

/**
 * A timeline of `events`, oldest first. An event is `{key, time, icon, tone,
 * title, detail, action}`, where `action` holds Button props. Falsy entries are
 * skipped, and an event without `time` is last.
 */
const ActivityCard = ({events, action}) => {
  const styles = useStyles();
  const business = useBusiness();
  const today = useToday();
  const sortedEvents = events
    .filter(Boolean)
    .sort((first, second) => getSortTime(first) - getSortTime(second));

  return (
    <SectionCard title="Activity" action={action}>
      <View style={styles.timeline}>
        {sortedEvents.map((event, index) => (
          <Row key={event.key} gap="md" align="stretch">
            <View style={styles.track}>
              <IconTile
                icon={event.icon}
                tone={event.tone}
                size={TILE_SIZES.sm}
                isRound
              />
              {index < sortedEvents.length - 1 && (
                <View style={styles.connector} />
              )}
            </View>
            <View style={styles.texts}>
              <Row justify="space-between" align="flex-start">
                <Text variant="bodyMedium">{event.title}</Text>
                <Text
                  variant="caption"
                  color="textSecondary"
                  style={styles.date}>
                  {event.time && formatEventDate(event.time, {business, today})}
                </Text>
              </Row>
              <Text variant="caption" color="textSecondary">
                {event.detail}
              </Text>
              {event.action && (
                <Button
                  variant="link"
                  isCompact
                  style={styles.action}
                  {...event.action}
                />
              )}
            </View>
          </Row>
        ))}
      </View>
    </SectionCard>
  );
};

const useStyles = createThemedStyles(colors => ({
  timeline: {paddingTop: SPACING.card},
  track: {alignItems: 'center'},
  connector: {
    flex: 1,
    width: 2,
    marginVertical: SPACING.xs,
    backgroundColor: colors.border,
  },
  texts: {flex: 1, paddingBottom: SPACING.xl},
  date: {flexShrink: 0},
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
}));

export default ActivityCard;

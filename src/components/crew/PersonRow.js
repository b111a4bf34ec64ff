import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  ActionSheet,
  Avatar,
  Badge,
  Icon,
  ListRow,
  Row,
  useConfirm,
} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {ROLE_LABELS} from '~domain/members/roles';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {SPACING} from '~theme';
import {showToast} from '~utils/toast';

const ROLE_BADGES = {owner: {label: ROLE_LABELS.owner, tone: 'blue'}};

/**
 * A member or an invite, with a menu of online `actions`. Each is an ActionSheet
 * action with `{run, prompt, successMessage, requiresSubscription}`.
 */
const PersonRow = ({
  person,
  title = person.name,
  badge = ROLE_BADGES[person.role],
  actions,
}) => {
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const [isOpen, setIsOpen] = useState(false);

  const request = useAsyncAction(async ({run, prompt, successMessage}) => {
    if (!prompt || (await confirm(prompt))) {
      await run();
      showToast(successMessage);
    }
  });

  return (
    <>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={title}
        subtitle={person.email}
        footer={
          badge && (
            <Row style={styles.badge}>
              <Badge {...badge} />
            </Row>
          )
        }
        trailing={
          request.isPending ? (
            <ActivityIndicator />
          ) : (
            <Icon icon={Ellipsis} color="textSecondary" />
          )
        }
        disabled={request.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={person.name}
        subtitle={person.email}
        isVisible={isOpen}
        actions={actions.map(action => ({
          ...action,
          disabledReason: action.disabledReason || offlineReason,
          onPress: () =>
            action.requiresSubscription
              ? requireSubscription(() => request.run(action))
              : request.run(action),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  badge: {marginTop: SPACING.xs},
});

export default PersonRow;

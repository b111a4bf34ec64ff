import {useNavigation} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import {
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  SectionCard,
} from '~components/common';
import {useIsOwner, useMember} from '~hooks/members/useMember';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import StoreRenewalNotice from './StoreRenewalNotice';

/** `consequences` hold ListRow props, and `action` holds Button props. */
const DeletionFrame = ({consequences, action, children}) => {
  const navigation = useNavigation();
  const {email} = useMember();
  const isOwner = useIsOwner();
  const {subscription} = useBusiness();
  const offlineReason = useOfflineReason();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Delete account"
          subtitle={email}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button variant="danger" disabledReason={offlineReason} {...action} />
      }>
      <SectionCard title="What happens">
        <ListRow
          icon={UserX}
          title="Your account is deleted"
          subtitle="So is everything on this device, including unsynced work."
        />
        {consequences.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </SectionCard>
      {isOwner && <StoreRenewalNotice subscription={subscription} />}
      {children}
    </Screen>
  );
};

export default DeletionFrame;

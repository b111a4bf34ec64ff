import {LegalLinks, Screen, ScreenHeader} from '~components/common';
import {useIsOwner} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import AccountSection from './AccountSection';
import BusinessSection from './BusinessSection';

const SettingsScreen = () => {
  const business = useBusiness();
  const isOwner = useIsOwner();
  return (
    <Screen header={<ScreenHeader title="Settings" subtitle={business.name} />}>
      {isOwner && <BusinessSection />}
      <AccountSection />
      <LegalLinks />
    </Screen>
  );
};

export default SettingsScreen;

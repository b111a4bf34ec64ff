import {LegalLinks, Screen, ScreenHeader} from '~components/common';
import {useBusiness} from '~hooks/useBusiness';
import {useIsOwner} from '~hooks/useMember';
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

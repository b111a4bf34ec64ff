import Archive from 'lucide-react-native/icons/archive';
import {useWindowDimensions} from 'react-native';
import {ListRow, Screen, SectionCard} from '~components/common';
import {useBillingStatus} from '~hooks/subscription/useBillingStatus';
import PaywallHeader from './PaywallHeader';
import PlanCard from './PlanCard';
import PurchaseActions from './PurchaseActions';
import RenewalTerms from './RenewalTerms';

// Below this height, the full header and footer leave too little for the plan.
const MIN_FULL_LAYOUT_HEIGHT = 720;

const OwnerPaywall = ({onClose, onOpenArchive}) => {
  const billing = useBillingStatus();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <Screen
      header={<PaywallHeader isCompact={isCompact} onClose={onClose} />}
      footer={
        <>
          <PurchaseActions billing={billing} />
          {!isCompact && <RenewalTerms />}
        </>
      }>
      <PlanCard plan={billing.status?.plan} />
      <SectionCard>
        <ListRow
          icon={Archive}
          title="Your archive stays available"
          subtitle="View and export it, even without a plan."
          onPress={onOpenArchive}
        />
      </SectionCard>
      {isCompact && <RenewalTerms />}
    </Screen>
  );
};

export default OwnerPaywall;

import {useNavigation} from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Percent from 'lucide-react-native/icons/percent';
import BusinessLogo from '~components/business/BusinessLogo';
import {describeBilling} from '~components/business/describeBilling';
import {ListRow, SectionCard} from '~components/common';
import CrewSettingsRow from '~components/crew/CrewSettingsRow';
import {PROCESSOR_STATUSES} from '~components/onlinePayments/processorStatuses';
import {describeSubscription} from '~components/subscription/describeSubscription';
import {TEMPLATE_STYLES} from '~domain/templates/templateStyles';
import {formatCount, joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';

const BusinessSection = () => {
  const {navigate} = useNavigation();
  const business = useBusiness();
  const reminderCount = business.reminderDays.length;
  return (
    <SectionCard title="Business">
      <ListRow
        leading={<BusinessLogo logoUrl={business.logoUrl} />}
        title="Business profile"
        subtitle="Name, logo, contact and region"
        onPress={() => navigate('BusinessProfile')}
      />
      <ListRow
        icon={Percent}
        title="Tax and terms"
        subtitle={describeBilling(business)}
        onPress={() => navigate('BillingSettings')}
      />
      <ListRow
        icon={LayoutTemplate}
        title="Template and numbers"
        subtitle={joinDetails(
          TEMPLATE_STYLES[business.template].name,
          `Next is ${business.invoicePrefix}${business.nextNumber}`,
        )}
        onPress={() => navigate('DocumentSettings')}
      />
      <ListRow
        icon={CreditCard}
        title="Online payments"
        subtitle={PROCESSOR_STATUSES[business.processorStatus].label}
        onPress={() => navigate('OnlinePayments')}
      />
      <ListRow
        icon={Bell}
        title="Payment reminders"
        subtitle={
          reminderCount > 0
            ? `${formatCount(reminderCount, 'reminder')} per invoice`
            : 'Off'
        }
        onPress={() => navigate('ReminderSettings')}
      />
      <CrewSettingsRow />
      <ListRow
        icon={ArrowDownUp}
        title="Import and export"
        subtitle="Clients, prices, invoices and payments"
        onPress={() => navigate('ImportExport')}
      />
      <ListRow
        icon={BadgeCheck}
        title="Subscription"
        subtitle={describeSubscription(business).label}
        onPress={() => navigate('Subscription')}
      />
    </SectionCard>
  );
};

export default BusinessSection;

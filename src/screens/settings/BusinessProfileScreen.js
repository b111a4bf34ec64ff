import ProfileFields, {
  profileFieldsSchema,
} from '~components/business/ProfileFields';
import RegionFields, {
  regionFieldsSchema,
} from '~components/business/RegionFields';
import {useBusinessForm} from '~components/business/useBusinessForm';
import {useLogoUpload} from '~components/business/useLogoUpload';
import {Divider, Text} from '~components/common';
import {useBusiness} from '~hooks/store/useBusiness';
import BusinessFormScreen from './BusinessFormScreen';

const schema = profileFieldsSchema.merge(regionFieldsSchema);

const BusinessProfileScreen = () => {
  const business = useBusiness();
  const form = useBusinessForm(schema, business);
  const logoUpload = useLogoUpload(form);
  return (
    <BusinessFormScreen
      title="Business profile"
      form={form}
      disabledReason={logoUpload.disabledReason}>
      <ProfileFields control={form.control} logoUpload={logoUpload} />
      <Divider />
      <Text role="heading" variant="heading">
        Region
      </Text>
      <RegionFields control={form.control} business={business} />
    </BusinessFormScreen>
  );
};

export default BusinessProfileScreen;

import {TextField} from '~components/form';
import {businessSchema} from '~domain/schemas/business';
import LogoField from './LogoField';

export const profileFieldsSchema = businessSchema.pick({
  name: true,
  logoUrl: true,
  phone: true,
  email: true,
  address: true,
});

const ProfileFields = ({control, logoUpload}) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Business name"
      type="name"
      autoComplete="organization"
    />
    <LogoField control={control} upload={logoUpload} />
    <TextField
      control={control}
      name="phone"
      label="Phone (optional)"
      type="phone"
    />
    <TextField
      control={control}
      name="email"
      label="Business email (optional)"
      type="email"
      hint="Clients’ replies go to this address."
    />
    <TextField
      control={control}
      name="address"
      label="Address (optional)"
      type="address"
    />
  </>
);

export default ProfileFields;

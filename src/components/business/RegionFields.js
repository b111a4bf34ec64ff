import {useMemo} from 'react';
import {SelectField} from '~components/form';
import {businessSchema} from '~domain/schemas/business';
import {
  listCountryOptions,
  listLocaleOptions,
  listTimeZoneOptions,
} from './regionOptions';

export const regionFieldsSchema = businessSchema.pick({
  country: true,
  timeZone: true,
  locale: true,
});

const RegionFields = ({control, business}) => {
  const options = useMemo(
    () => ({
      countries: listCountryOptions(business),
      timeZones: listTimeZoneOptions(business),
      locales: listLocaleOptions(business),
    }),
    [business],
  );
  return (
    <>
      <SelectField
        control={control}
        name="country"
        label="Country"
        options={options.countries}
        hint="Sets the paper size of your PDFs."
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={options.timeZones}
        hint="Used for your schedule, due dates and reminders."
      />
      <SelectField
        control={control}
        name="locale"
        label="Number format"
        options={options.locales}
      />
    </>
  );
};

export default RegionFields;

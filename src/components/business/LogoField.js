import Trash from 'lucide-react-native/icons/trash';
import {useController} from 'react-hook-form';
import {
  Button,
  IconButton,
  ListRow,
  Row,
  SectionCard,
} from '~components/common';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {TILE_SIZES} from '~theme';
import BusinessLogo from './BusinessLogo';

/** `upload` is the result of `useLogoUpload`. */
const LogoField = ({control, upload}) => {
  const {field} = useController({control, name: 'logoUrl'});
  const offlineReason = useOfflineReason();
  return (
    <SectionCard>
      <ListRow
        leading={<BusinessLogo logoUrl={field.value} size={TILE_SIZES.lg} />}
        title="Logo"
        subtitle={offlineReason ?? 'On your documents'}
        trailing={
          <Row gap="xxs">
            <Button
              variant="link"
              label={field.value ? 'Change' : 'Add logo'}
              isPending={upload.isPending}
              isDisabled={Boolean(offlineReason)}
              onPress={upload.run}
            />
            {field.value && (
              <IconButton
                icon={Trash}
                label="Remove logo"
                color="textSecondary"
                onPress={() => field.onChange(null)}
              />
            )}
          </Row>
        }
      />
    </SectionCard>
  );
};

export default LogoField;

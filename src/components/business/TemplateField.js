import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {
  Button,
  Pressable,
  Row,
  SelectionMark,
  Stack,
  Text,
} from '~components/common';
import {TEMPLATE_STYLES} from '~domain/templates/templateStyles';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {createThemedStyles, RADII, SPACING} from '~theme';
import TemplatePreviewSheet from './TemplatePreviewSheet';
import TemplateThumbnail from './TemplateThumbnail';

/** The preview prints `business` with the form's template and prefix. */
const TemplateField = ({control, business}) => {
  const styles = useStyles();
  const {field} = useController({control, name: 'template'});
  const invoicePrefix = useWatch({control, name: 'invoicePrefix'});
  const logo = useMediaUri(business.logoUrl);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  return (
    <Stack gap="xs">
      <Row role="radiogroup" aria-label="Template" align="stretch">
        {Object.entries(TEMPLATE_STYLES).map(([template, {name}]) => {
          const isSelected = template === field.value;
          return (
            <Pressable
              key={template}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              style={[styles.option, isSelected && styles.selected]}
              onPress={() => field.onChange(template)}>
              <TemplateThumbnail template={template} logoUri={logo.uri} />
              <Row gap="xs" justify="center" style={styles.caption}>
                <SelectionMark isRound isSelected={isSelected} />
                <Text variant="bodyMedium">{name}</Text>
              </Row>
            </Pressable>
          );
        })}
      </Row>
      <Button
        variant="link"
        icon={Eye}
        label={`Preview ${TEMPLATE_STYLES[field.value].name} at full size`}
        onPress={() => setIsPreviewOpen(true)}
      />
      <TemplatePreviewSheet
        isVisible={isPreviewOpen}
        business={{...business, template: field.value, invoicePrefix}}
        onClose={() => setIsPreviewOpen(false)}
      />
    </Stack>
  );
};

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    gap: SPACING.sm,
    // Padding and border add up to those of `selected`, so the content does not move.
    padding: SPACING.sm + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  selected: {
    padding: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.band,
  },
  caption: {
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
}));

export default TemplateField;

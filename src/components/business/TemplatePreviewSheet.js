import {View} from 'react-native';
import {BottomSheet, LoadingView} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {TEMPLATE_STYLES} from '~domain/templates/templateStyles';
import {useMediaUri} from '~hooks/media/useMediaUri';
import {createThemedStyles, SPACING} from '~theme';
import {renderTemplatePreview} from './renderTemplatePreview';

const TemplatePreview = ({business}) => {
  const styles = useStyles();
  const {clock, components} = useAdapters();
  const logo = useMediaUri(business.logoUrl, {asDataUrl: true});
  if (logo.isLoading) {
    return <LoadingView />;
  }
  return (
    <View style={styles.preview}>
      <components.HtmlView
        html={renderTemplatePreview({
          business,
          logo: logo.uri,
          now: clock.now(),
        })}
      />
    </View>
  );
};

const TemplatePreviewSheet = ({business, ...props}) => (
  <BottomSheet
    title={`${TEMPLATE_STYLES[business.template].name} template`}
    subtitle="An example invoice with your details"
    isScrollable={false}
    {...props}>
    <TemplatePreview business={business} />
  </BottomSheet>
);

const useStyles = createThemedStyles(colors => ({
  preview: {
    flex: 1,
    marginTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));

export default TemplatePreviewSheet;

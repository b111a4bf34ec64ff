import {useNavigation} from '@react-navigation/native';
import {MenuButton, ScreenHeader} from '~components/common';

/** `menuActions` are those of an ActionSheet. */
const DocumentHeader = ({title, subtitle, menuActions}) => {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      actions={<MenuButton title={title} actions={menuActions} />}
      onBack={navigation.goBack}
    />
  );
};

export default DocumentHeader;

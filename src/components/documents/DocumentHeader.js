import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {ActionSheet, IconButton, ScreenHeader} from '~components/common';

/** `menuActions` are those of an ActionSheet. */
const DocumentHeader = ({title, subtitle, actions, menuActions}) => {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={
          <>
            {actions}
            <IconButton
              icon={Ellipsis}
              label="More actions"
              variant="header"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
        onBack={navigation.goBack}
      />
      <ActionSheet
        title={title}
        isVisible={isMenuOpen}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

export default DocumentHeader;

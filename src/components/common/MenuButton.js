import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** The header button that opens an ActionSheet of `actions`. */
const MenuButton = ({title, actions, isDisabled}) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        variant="header"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isVisible={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default MenuButton;

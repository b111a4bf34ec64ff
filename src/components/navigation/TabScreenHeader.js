import Plus from 'lucide-react-native/icons/plus';
import {IconButton, ScreenHeader} from '~components/common';
import NotificationBell from '~components/notifications/NotificationBell';

/** The header of a tab or drawer screen. `createAction` is `{label, onPress}`. */
const TabScreenHeader = ({title, subtitle, actions, createAction}) => (
  <ScreenHeader
    title={title}
    subtitle={subtitle}
    actions={
      <>
        {actions}
        <NotificationBell />
        {createAction && (
          <IconButton icon={Plus} variant="accent" {...createAction} />
        )}
      </>
    }
  />
);

export default TabScreenHeader;

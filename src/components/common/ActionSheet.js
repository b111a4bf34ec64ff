import Check from 'lucide-react-native/icons/check';
import {useRef} from 'react';
import {View} from 'react-native';
import BottomSheet from './BottomSheet';
import Icon from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';

function getAppearance({disabledReason, isDestructive}) {
  if (disabledReason) {
    return {tone: 'grey', titleColor: 'textSecondary'};
  }
  return isDestructive ? {tone: 'red', titleColor: 'error'} : {};
}

/**
 * `actions` are `{label, icon, description, isDestructive, disabledReason,
 * isCurrent, onPress}`; falsy entries are skipped. `onPress` runs after the
 * sheet has closed, so it can open a native picker or another sheet.
 */
const ActionSheet = ({actions, onClose, ...props}) => {
  const selectedActionRef = useRef(null);

  const runSelectedAction = () => {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  };

  return (
    <BottomSheet onClose={onClose} onClosed={runSelectedAction} {...props}>
      <View>
        {actions.filter(Boolean).map(action => {
          const {tone, titleColor} = getAppearance(action);
          return (
            <ListRow
              key={action.label}
              aria-label={action.label}
              accessibilityHint={action.disabledReason || action.description}
              leading={
                action.icon && <IconTile icon={action.icon} tone={tone} />
              }
              title={action.label}
              titleColor={titleColor}
              subtitle={action.disabledReason || action.description}
              trailing={action.isCurrent && <Icon icon={Check} color="link" />}
              hasChevron={false}
              disabled={Boolean(action.disabledReason)}
              onPress={() => {
                selectedActionRef.current = action;
                onClose();
              }}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
};

export default ActionSheet;

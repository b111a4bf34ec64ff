import Lock from 'lucide-react-native/icons/lock';
import {EmptyListPrompt, Screen, ScreenHeader} from '~components/common';

const CrewPaywall = ({onClose}) => (
  <Screen header={<ScreenHeader title="Plan not active" onClose={onClose} />}>
    <EmptyListPrompt
      icon={Lock}
      title="Ask the owner to renew"
      message="You can still see your jobs. Changes you’ve already made stay on this phone and sync once the plan is renewed."
    />
  </Screen>
);

export default CrewPaywall;

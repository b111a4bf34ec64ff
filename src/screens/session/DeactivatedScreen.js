import UserX from 'lucide-react-native/icons/user-x';
import {Button, EmptyListPrompt} from '~components/common';
import {useSession} from '~context/SessionContext';
import SessionScreen from './SessionScreen';

const DeactivatedScreen = () => (
  <SessionScreen
    footer={<Button label="Sign out" onPress={useSession().signOut} />}>
    <EmptyListPrompt
      icon={UserX}
      tone="grey"
      title="Your access has ended"
      message="An owner took you off the crew. Ask them to add you again if that was a mistake."
    />
  </SessionScreen>
);

export default DeactivatedScreen;

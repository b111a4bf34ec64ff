import {useNavigation} from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import {ListRow} from '~components/common';
import {useMembers} from '~hooks/members/useMembers';

const CrewSettingsRow = () => {
  const {navigate} = useNavigation();
  const memberCount = useMembers().activeMembers.length;
  return (
    <ListRow
      icon={HardHat}
      title="Crew"
      subtitle={
        memberCount > 1
          ? `${memberCount} people`
          : 'Invite the people you work with'
      }
      onPress={() => navigate('Crew')}
    />
  );
};

export default CrewSettingsRow;

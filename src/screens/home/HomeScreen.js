import {Screen} from '~components/common';
import {getGreeting} from '~components/home/getGreeting';
import ReceivableMetrics from '~components/home/ReceivableMetrics';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useBusiness} from '~hooks/useBusiness';
import {useMember} from '~hooks/useMember';
import {useNow} from '~hooks/useTime';

const HomeScreen = () => {
  const greeting = getGreeting({
    member: useMember(),
    business: useBusiness(),
    now: useNow(),
  });

  return (
    <Screen header={<TabScreenHeader {...greeting} />}>
      <ReceivableMetrics />
    </Screen>
  );
};

export default HomeScreen;

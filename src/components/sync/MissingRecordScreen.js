import {useNavigation} from '@react-navigation/native';
import {ErrorView, LoadingView, Screen, ScreenHeader} from '~components/common';
import {SECOND_MS} from '~domain/dates/durations';
import {useDelayedFlag} from '~hooks/ui/useDelayedFlag';

/** A record that the server has just created arrives after the operation's result. */
const PULL_DELAY_MS = 4 * SECOND_MS;

/** Shown by a detail screen whose record is not in the store. */
const MissingRecordScreen = ({title}) => {
  const navigation = useNavigation();
  const hasWaited = useDelayedFlag(true, PULL_DELAY_MS);

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {hasWaited ? (
        <ErrorView title="No longer available" error={{code: 'not-found'}} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
};

export default MissingRecordScreen;

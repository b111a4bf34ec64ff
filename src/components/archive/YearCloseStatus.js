import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {Button, Notice} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useArchiveJob} from '~hooks/archive/useArchiveJob';
import CloseYearSheet from './CloseYearSheet';
import JobProgress from './JobProgress';
import PackRow from './PackRow';

/** Shows the `pack` of a year that has ended, or the next step towards it. */
const YearCloseStatus = ({year, pack}) => {
  const requireSubscription = useSubscriptionGuard();
  const {job, status, startJob} = useArchiveJob('year_close', {year});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => requireSubscription(() => setIsSheetOpen(true));

  const renderStatus = () => {
    if (pack) {
      return <PackRow pack={pack} />;
    }
    if (status === 'idle') {
      return (
        <Button
          isCompact
          variant="outline"
          icon={Package}
          label={`Close ${year}`}
          onPress={openSheet}
        />
      );
    }
    if (status === 'failed') {
      return (
        <Notice
          tone="red"
          title={`${year} is still open`}
          message="The pack didn’t finish."
          action={{label: 'Retry', onPress: openSheet}}
        />
      );
    }
    return <JobProgress job={job} icon={Package} title={`Closing ${year}`} />;
  };

  return (
    <>
      {renderStatus()}
      {isSheetOpen && (
        <CloseYearSheet
          year={year}
          onConfirm={startJob}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default YearCloseStatus;

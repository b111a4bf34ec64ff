import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePen from 'lucide-react-native/icons/file-pen';
import ActivityCard from '~components/documents/ActivityCard';
import {listDeliveryEvents} from '~components/documents/listDeliveryEvents';
import {formatTime} from '~domain/dates/format';
import {useBusiness} from '~hooks/store/useBusiness';

const APPROVAL_TITLES = {
  link: 'Approved from the link',
  in_person: 'Approved in person',
  manual: 'Marked approved',
};

const QuoteActivity = ({quote}) => {
  const business = useBusiness();
  const buildEvent = (time, event) =>
    time && {
      ...event,
      key: event.title,
      time,
      detail: `At ${formatTime(time, business)}`,
    };

  return (
    <ActivityCard
      events={[
        ...listDeliveryEvents(quote),
        buildEvent(quote.revisedAt, {
          icon: FilePen,
          tone: 'blue',
          title: 'Revised',
        }),
        buildEvent(quote.declinedAt, {
          icon: CircleX,
          tone: 'red',
          title: 'Declined from the link',
        }),
        buildEvent(quote.approvedAt, {
          icon: CircleCheck,
          tone: 'green',
          title: APPROVAL_TITLES[quote.approvalMethod],
        }),
        buildEvent(quote.convertedAt, {
          icon: ArrowRightLeft,
          tone: 'green',
          title: 'Quote converted',
        }),
      ]}
    />
  );
};

export default QuoteActivity;

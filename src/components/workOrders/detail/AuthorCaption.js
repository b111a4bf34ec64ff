import {Text} from '~components/common';
import {getLocalDate} from '~domain/dates/calendar';
import {formatTime} from '~domain/dates/format';
import {formatRelativeDate} from '~domain/dates/relativeFormat';
import {useGetMemberName} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';

/** Who added a note or a photo, and when. */
const AuthorCaption = ({memberId, time}) => {
  const business = useBusiness();
  const today = useToday();
  const getMemberName = useGetMemberName();
  const date = formatRelativeDate(getLocalDate(time, business.timeZone), {
    business,
    today,
  });

  return (
    <Text variant="caption" color="textSecondary">
      {`${getMemberName(memberId)} · ${date}, ${formatTime(time, business)}`}
    </Text>
  );
};

export default AuthorCaption;

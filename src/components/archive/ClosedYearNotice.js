import {useWatch} from 'react-hook-form';
import {Notice} from '~components/common';
import {findPack} from '~domain/archive/yearClose';
import {splitDate} from '~domain/dates/calendar';
import {useRecords} from '~hooks/store/useRecords';

/** Shown while the payment date in the form's `name` field is in a closed year. */
const ClosedYearNotice = ({control, name}) => {
  const date = useWatch({control, name});
  const archiveItems = useRecords('archiveItems');
  const {year} = splitDate(date);
  const pack = findPack(archiveItems, year);

  return pack ? (
    <Notice
      tone="orange"
      title={`${year} is closed`}
      message="Reports will count this payment, but the year-close pack won’t include it."
    />
  ) : null;
};

export default ClosedYearNotice;

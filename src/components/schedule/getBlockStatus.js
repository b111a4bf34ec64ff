import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import {getStatusBadge} from '~components/common';

const STATUS_ICONS = {in_progress: Wrench, completed: Check};
const CONFLICT_STATUS = {label: 'Overlap', tone: 'red', icon: TriangleAlert};

/** Returns `{label, tone, icon}`. A scheduled work order has no icon. */
export function getBlockStatus({status}, hasConflict) {
  return hasConflict
    ? CONFLICT_STATUS
    : {...getStatusBadge(status), icon: STATUS_ICONS[status]};
}

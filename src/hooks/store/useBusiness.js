import {useMember} from '~hooks/members/useMember';
import {useRecord} from './useRecords';

export function useBusiness() {
  return useRecord('businesses', useMember().businessId);
}

import {useMemo} from 'react';
import {buildWorkOrderFilters} from '~domain/workOrders/filters';
import {
  filterUninvoicedWorkOrders,
  filterWorkOrdersByDate,
  sortWorkOrders,
} from '~domain/workOrders/listing';
import {useIsOwner} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

/** Returns the list's filters, each with its `entries` that match `query`. */
export function useWorkOrderFilters(query) {
  const workOrders = useRecords('workOrders');
  const invoices = useRecords('invoices');
  const isOwner = useIsOwner();
  const today = useToday();
  const {timeZone} = useBusiness();

  return useMemo(
    () =>
      buildWorkOrderFilters({
        workOrders,
        invoices,
        query,
        isOwner,
        today,
        timeZone,
      }),
    [invoices, isOwner, query, timeZone, today, workOrders],
  );
}

export function useTodaysWorkOrders() {
  const workOrders = useRecords('workOrders');
  const today = useToday();
  const {timeZone} = useBusiness();
  return useMemo(
    () => sortWorkOrders(filterWorkOrdersByDate(workOrders, today, timeZone)),
    [timeZone, today, workOrders],
  );
}

export function useClientWorkOrders(clientId) {
  const workOrders = useRecords('workOrders');
  return useMemo(
    () =>
      sortWorkOrders(
        workOrders.filter(workOrder => workOrder.clientId === clientId),
      ),
    [clientId, workOrders],
  );
}

export function useUninvoicedWorkOrderCount() {
  const workOrders = useRecords('workOrders');
  const invoices = useRecords('invoices');
  return useMemo(
    () => filterUninvoicedWorkOrders(workOrders, invoices).length,
    [invoices, workOrders],
  );
}

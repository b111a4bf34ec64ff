import {useState} from 'react';
import {Card, Stack, SwitchRow, Text} from '~components/common';
import {CLIENT_FEE_PCT} from '~domain/money/totals';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import ClientFeeExample from './ClientFeeExample';

const ClientFeeCard = () => {
  const business = useBusiness();
  const offlineReason = useOfflineReason();
  const setClientFee = useOperation('setClientFee');
  const [requestedValue, setRequestedValue] = useState(null);

  const {run, isPending} = useAsyncAction(clientFeeEnabled => {
    setRequestedValue(clientFeeEnabled);
    return setClientFee({clientFeeEnabled});
  });
  const isFeeEnabled = isPending ? requestedValue : business.clientFeeEnabled;

  return (
    <Card>
      <Stack gap="md">
        <SwitchRow
          label="Client fee"
          description={
            offlineReason ??
            `Add a ${CLIENT_FEE_PCT}% Crewslip fee to online payments`
          }
          value={isFeeEnabled}
          isDisabled={Boolean(offlineReason)}
          onChange={run}
        />
        <ClientFeeExample isFeeEnabled={isFeeEnabled} />
        <Text variant="caption" color="textSecondary">
          Stripe’s own fees always apply, and come out of what you receive.
          Surcharges are restricted in some countries and states, so check your
          local rules.
        </Text>
      </Stack>
    </Card>
  );
};

export default ClientFeeCard;

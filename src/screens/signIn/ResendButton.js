import {useEffect, useState} from 'react';
import {Button, Text} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {SECOND_MS} from '~domain/dates/durations';

/** Counts down to `resendAt`, which is less than a minute away. */
const ResendButton = ({resendAt, isPending, onPress}) => {
  const {clock} = useAdapters();
  const [now, setNow] = useState(() => clock.now());
  const remainingSeconds = Math.ceil((resendAt - now) / SECOND_MS);

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return remainingSeconds > 0 ? (
    <Text color="textSecondary">
      Resend in 0:{String(remainingSeconds).padStart(2, '0')}
    </Text>
  ) : (
    <Button
      variant="link"
      label="Resend code"
      isPending={isPending}
      onPress={onPress}
    />
  );
};

export default ResendButton;

import {useMutation} from '@tanstack/react-query';
import {addDays} from 'date-fns/addDays';
import type {ReactElement} from 'react';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {Card} from '../../src/components/Card';
import {runAlertJob, setServerClock} from '../devApi';
import type {SectionProps} from './sectionProps';

/** Enough to leave a closed day without a check-in, at any hour and in any time zone. */
const SKIPPED_DAY_COUNT = 3;

export function PushSection({services, restartApp}: SectionProps): ReactElement {
  const {clock, devClient} = services;
  const {mutate, isPending, error} = useMutation({
    async mutationFn() {
      await setServerClock(devClient, addDays(clock.getNow(), SKIPPED_DAY_COUNT).toISOString());
      await runAlertJob(devClient);
      await restartApp();
    },
  });

  return (
    <Card>
      <AppText variant="heading">Missed-day push</AppText>
      <AppText tone={error ? 'error' : 'secondary'}>
        {error?.message ??
          `Sign in as a parent or coach and allow notifications. This moves the clock ${SKIPPED_DAY_COUNT} days on and runs the job.`}
      </AppText>
      <Button label="Trigger an alert" isCompact isLoading={isPending} onPress={() => mutate()} />
    </Card>
  );
}

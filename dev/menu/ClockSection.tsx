import {useMutation} from '@tanstack/react-query';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {format} from 'date-fns/format';
import {set} from 'date-fns/set';
import type {ReactElement} from 'react';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {ButtonRow} from '../../src/components/ButtonRow';
import {Card} from '../../src/components/Card';
import {runAlertJob, setServerClock} from '../devApi';
import type {SectionProps} from './sectionProps';

export function ClockSection({services, restartApp}: SectionProps): ReactElement {
  const now = services.clock.getNow();
  const alertJob = useMutation({mutationFn: () => runAlertJob(services.devClient)});
  const destinations = {
    'One hour on': addHours(now, 1),
    'Tomorrow at 10:05': set(addDays(now, 1), {hours: 10, minutes: 5}),
    'One week on': addDays(now, 7),
    'Real time': null,
  };

  async function moveClock(destination: Date | null): Promise<void> {
    await setServerClock(services.devClient, destination && destination.toISOString());
    await restartApp();
  }

  return (
    <Card>
      <AppText variant="heading">Clock: {format(now, 'EEE, MMM d, HH:mm')}</AppText>
      <ButtonRow>
        {Object.entries(destinations).map(([label, destination]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            isCompact
            onPress={() => moveClock(destination)}
          />
        ))}
      </ButtonRow>
      <Button
        label={alertJob.isSuccess ? 'Run the missed-day job again' : 'Run the missed-day job'}
        isCompact
        isLoading={alertJob.isPending}
        onPress={() => alertJob.mutate()}
      />
    </Card>
  );
}

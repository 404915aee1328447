import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {AppText} from '../../src/components/AppText';
import {Card} from '../../src/components/Card';
import {ListRow} from '../../src/components/ListRow';
import {DEMO_JOURNAL_SECRET, ensureDemoJournal} from '../demoJournal';
import {fetchDemoLogins, signInWithoutCode} from '../devApi';
import {installSession} from '../installSession';
import type {SectionProps} from './sectionProps';

export function LoginSection({services, restartApp}: SectionProps): ReactElement {
  const {data: logins} = useQuery({
    queryKey: ['logins'],
    queryFn: () => fetchDemoLogins(services.devClient),
  });

  async function signIn(email: string): Promise<void> {
    const session = await signInWithoutCode(services.devClient, email);
    const account = await ensureDemoJournal(services.apiUrl, session);
    await installSession(
      services,
      {...session, account},
      account.profile ? DEMO_JOURNAL_SECRET : undefined,
    );
    await restartApp();
  }

  return (
    <Card spacing="rows">
      <AppText variant="heading" className="pt-2">
        Demo logins
      </AppText>
      {logins?.map(({email, displayName, description}) => (
        <ListRow
          key={email}
          title={displayName || email}
          subtitle={description}
          onPress={() => signIn(email)}
        />
      ))}
    </Card>
  );
}

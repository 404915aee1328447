import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {AppText} from '../../src/components/AppText';
import {Card} from '../../src/components/Card';
import {ListRow} from '../../src/components/ListRow';
import {fetchDemoLogins, signInWithoutCode} from '../devApi';
import {installSession} from '../installSession';
import type {SectionProps} from './sectionProps';

export function LoginSection({services, restartApp}: SectionProps): ReactElement {
  const {data: logins} = useQuery({
    queryKey: ['logins'],
    queryFn: () => fetchDemoLogins(services.devClient),
  });

  async function signIn(email: string): Promise<void> {
    await installSession(services, await signInWithoutCode(services.devClient, email));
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

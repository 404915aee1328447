import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {AppText} from '../../src/components/AppText';
import {Card} from '../../src/components/Card';
import {fetchSentMail} from '../devApi';
import type {SectionProps} from './sectionProps';

/** Shows the newest email, which is where a sign-in code arrives. */
export function MailSection({services}: SectionProps): ReactElement {
  const {data, error} = useQuery({
    queryKey: ['mail'],
    queryFn: () => fetchSentMail(services.devClient),
  });
  const mail = data?.[0];
  return (
    <Card>
      <AppText variant="heading">{mail ? `Email to ${mail.to}` : 'Email'}</AppText>
      <AppText selectable>
        {error?.message ?? mail?.text.trim() ?? 'Nothing has been sent yet.'}
      </AppText>
    </Card>
  );
}

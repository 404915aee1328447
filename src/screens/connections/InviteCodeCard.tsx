import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {useServices} from '../../hooks/session/useServices';
import type {InviteCode} from '../../models/links';
import {CodeDisplay} from './CodeDisplay';

interface InviteCodeCardProps {
  invite: InviteCode;
  athleteName: string;
  /** A button beside Share. */
  children?: ReactElement;
}

export function InviteCodeCard({invite, athleteName, children}: InviteCodeCardProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const {code, expiresAt} = invite;

  function shareCode(): void {
    sharing
      .shareText(t('connections.invite.shareMessage', {name: athleteName, code}))
      .catch(showErrorToast);
  }

  return (
    <Card isHighlighted>
      <CodeDisplay
        label={t('connections.invite.label')}
        code={code}
        expiresAt={expiresAt}
        testID="invite-code"
      />
      <AppText tone="secondary" className="text-center">
        {t('connections.invite.hint')}
      </AppText>
      <ButtonRow>
        {children}
        <Button icon="share" label={t('common.share')} onPress={shareCode} />
      </ButtonRow>
    </Card>
  );
}

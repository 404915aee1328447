import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import type {LockReason} from '../../hooks/journal/useJournalKeys';
import {useLockNotice} from './useLockNotice';

interface JournalLockProps {
  reason: LockReason;
  /** A banner, for use beside other content. */
  isCompact?: boolean;
}

export function JournalLock({reason, isCompact = false}: JournalLockProps): ReactElement {
  const notice = useLockNotice(reason);
  return isCompact ? (
    <Banner icon="lock" {...notice} />
  ) : (
    <EmptyState illustration="lock" {...notice} />
  );
}

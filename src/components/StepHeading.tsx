import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {LiveRegion} from './LiveRegion';

/** The question that a step of a flow asks, and why it asks. */
export function StepHeading({title, message}: {title: string; message: string}): ReactElement {
  return (
    <LiveRegion className="gap-1 pb-3 pt-4">
      <AppText variant="title" isHeading>
        {title}
      </AppText>
      <AppText variant="reading" tone="secondary">
        {message}
      </AppText>
    </LiveRegion>
  );
}

import type {Session} from '../../src/models/account';
import type {PushPermission} from '../../src/services/push';
import type {FakePush} from '../fakes/fakePush';

/** What a browser test sets before the preview loads. */
export interface PreviewOptions {
  apiUrl?: string;
  isMenuVisible?: boolean;
  /** False shows the paywall of a release, which has no store. */
  hasFakeStore?: boolean;
  /** Installed on the tab's first load only, so that a reload keeps the app's own state. */
  session?: Session;
  journalSecret?: string;
  pushPermission?: PushPermission;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    fakePush: FakePush;
  }
}

import type {DevServices} from '../devServices';

export interface SectionProps {
  services: DevServices;
  /** Starts the app again from storage, on the server's clock. */
  restartApp(): Promise<void>;
}

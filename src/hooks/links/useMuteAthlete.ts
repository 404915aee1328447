import {updateLink} from '../../services/api/links';
import {useApiMutation} from '../session/useApiMutation';

/** Works like `useState` for a link's `muted`. A new value shows before the server confirms it. */
export function useMuteAthlete(link: {
  linkId: string;
  muted: boolean;
}): [boolean, (isMuted: boolean) => void] {
  const {mutate, isPending, variables} = useApiMutation({
    request: (client, muted: boolean) => updateLink(client, link.linkId, {muted}),
    topics: ['reports'],
  });
  return [isPending ? variables : link.muted, mutate];
}

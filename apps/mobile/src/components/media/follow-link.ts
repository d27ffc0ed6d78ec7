import { openLink } from '../../native/open-link';
import { toast } from '../toast';

export function followLink(url: string) {
  void openLink(url).then((opened) => opened || toast("This link couldn't be opened"));
}

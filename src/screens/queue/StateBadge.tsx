import type { Application } from '../../api/generated';
import { Badge } from '../../components';
import { getStateBadge } from './applicationRules';

export function StateBadge({ application }: { application: Application }) {
  return <Badge {...getStateBadge(application)} />;
}

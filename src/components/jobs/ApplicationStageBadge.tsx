import type { ReactElement } from 'react';

import type { ApplicationStage } from '../../services/api/types';
import { Badge } from '../ui';
import { APPLICATION_STAGES } from './applicationStages';

export function ApplicationStageBadge({ stage }: { stage: ApplicationStage }): ReactElement {
  return <Badge {...APPLICATION_STAGES[stage]} />;
}

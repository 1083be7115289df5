import type { Application, ApplicationStage } from '../../services/api/types';
import { APPLICATION_STAGES } from '../jobs/applicationStages';

export const STAGE_ORDER = Object.keys(APPLICATION_STAGES) as ApplicationStage[];

export function filterByStage(applications: Application[], stage: ApplicationStage): Application[] {
  return applications.filter((application) => application.stage === stage);
}

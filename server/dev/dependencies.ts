import type { Dependencies } from '../src/dependencies.ts';
import type { ApiClient } from './api-client.ts';
import type { FaultsByUserId } from './stand-ins/faults.ts';
import type { PrintingMailer } from './stand-ins/printing-mailer.ts';
import type { PushRelay } from './stand-ins/push-relay.ts';

export interface DevDependencies extends Dependencies {
  mailer: PrintingMailer;
  pushSender: PushRelay;
  backOfficeClient: ApiClient;
  faultsByUserId: FaultsByUserId;
  previewOrigins: string[];
}
